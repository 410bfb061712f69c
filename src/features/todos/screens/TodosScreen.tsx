import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';
import { showUndoToast } from '../../../components/common/toasts';
import { useDatabase } from '../../../database/DatabaseContext';
import { findTodo } from '../../../database/repositories/todoItems';
import type { TodoItem } from '../../../database/schema/todoItems';
import type { TripTabProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useTripHome } from '../../trips/hooks/useTripHome';
import { AlertPermissionBanner } from '../components/AlertPermissionBanner';
import { OverdueTodosSheet } from '../components/OverdueTodosSheet';
import { useAlertPermission, useRequestAlertPermission } from '../hooks/useAlertPermission';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { useUpdateTodo } from '../hooks/useTodoMutations';
import { useDayTodos, useHasUpcomingAlerts, useTodoDays } from '../hooks/useTodoQueries';
import { useTodoSheets } from '../hooks/useTodoSheets';
import { TodosScreenView } from './TodosScreen.view';

export function TodosScreen({ navigation, route }: TripTabProps<'Todos'>): ReactNode {
  const { tripId, todoId } = route.params;
  const { alerts, links } = useServices();
  const database = useDatabase();
  const { header, menu } = useTripHome(tripId);
  const { trip, isReadOnly } = header;
  const days = useTodoDays(tripId);
  const [selectedDate, selectDate] = useSelectedDate(trip, days);
  const todos = useDayTodos(tripId, selectedDate);
  const hasUpcomingAlerts = useHasUpcomingAlerts(tripId);
  const permission = useAlertPermission();
  const requestPermission = useRequestAlertPermission();
  const updateTodo = useUpdateTodo();
  const { openNewTodo, openTodo, sheets } = useTodoSheets({
    trip,
    isReadOnly,
    onSaved: selectDate,
  });
  const [isOverdueListOpen, setIsOverdueListOpen] = useState(false);

  const changeTodo = useLatestCallback((todo: TodoItem, changes: Partial<TodoItem>) =>
    updateTodo({ todo, changes }),
  );
  // The row leaves the overdue list, so a second tap could not reopen it.
  const completeOverdueTodo = useLatestCallback((todo: TodoItem) =>
    updateTodo({ todo, changes: { status: 'done' } }, () =>
      showUndoToast(`${todo.title} marked done`, () => changeTodo(todo, { status: 'open' })),
    ),
  );

  const openRequestedTodo = useEffectEvent((requestedId: string) => {
    // Clearing the parameter lets the same alert open its to-do again.
    navigation.setParams({ todoId: undefined });
    const todo = findTodo(database, requestedId);
    if (todo) {
      selectDate(todo.dayDate);
      openTodo(todo);
    }
  });
  useEffect(() => {
    if (todoId !== undefined) {
      openRequestedTodo(todoId);
    }
  }, [todoId]);

  return (
    <>
      <TodosScreenView
        header={header}
        days={days}
        selectedDate={selectedDate}
        todos={todos}
        permissionBanner={
          hasUpcomingAlerts &&
          permission && (
            <AlertPermissionBanner
              permission={permission}
              onRequestPermission={requestPermission}
              onOpenSettings={() => links.openAppSettings()}
              onOpenExactTimingSettings={() => alerts.openExactTimingSettings()}
            />
          )
        }
        onSelectDate={selectDate}
        onAddTodo={() => openNewTodo(selectedDate)}
        onOpenTodo={openTodo}
        onChangeTodo={changeTodo}
        onReviewOverdue={() => setIsOverdueListOpen(true)}
      />
      {isOverdueListOpen && (
        <OverdueTodosSheet
          trip={trip}
          isReadOnly={isReadOnly}
          onComplete={completeOverdueTodo}
          onOpen={openTodo}
          onClose={() => setIsOverdueListOpen(false)}
        />
      )}
      {sheets}
      {menu}
    </>
  );
}
