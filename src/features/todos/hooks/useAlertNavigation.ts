import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useDatabase } from '../../../database/DatabaseContext';
import { findTodo } from '../../../database/repositories/todoItems';
import { useServices } from '../../../services/ServicesContext';
import { OVERFLOW_ALERT_ID } from '../utils/reconcileAlerts';

/** Opens the to-do of each alert that the hiker taps. */
export function useAlertNavigation(): void {
  const { alerts } = useServices();
  const database = useDatabase();
  const navigation = useNavigation();

  const handleTap = useEffectEvent((alertId: string) => {
    if (alertId === OVERFLOW_ALERT_ID) {
      return;
    }
    const todo = findTodo(database, alertId);
    if (!todo) {
      showToast({ type: 'info', message: 'That to-do has been deleted.' });
      return;
    }
    const { tripId, id: todoId } = todo;
    navigation.navigate(
      'Trip',
      { tripId, screen: 'Todos', params: { tripId, todoId } },
      { pop: true },
    );
  });

  useEffect(() => alerts.addTapListener(alertId => handleTap(alertId)), [alerts]);
}
