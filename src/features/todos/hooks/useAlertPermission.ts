import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { scheduledAlerts } from '../../../database/schema/scheduledAlerts';
import { refreshQueries } from '../../../hooks/queryClient';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { AlertPermission } from '../../../services/alerts';
import { useServices } from '../../../services/ServicesContext';

const QUERY_KEY = ['alertPermission'];

/** Returns undefined until the permission is known. A return to the foreground reads it again. */
export function useAlertPermission(): AlertPermission | undefined {
  const { alerts, lifecycle } = useServices();
  const { data, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => alerts.getPermission(),
  });
  useEffect(() => lifecycle.addForegroundListener(() => refetch()), [lifecycle, refetch]);
  return data;
}

/** Returns a function that asks for the permission, then has the alerts reconciled. */
export function useRequestAlertPermission(): () => Promise<void> {
  const { alerts } = useServices();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();

  return async function requestPermission() {
    try {
      queryClient.setQueryData(QUERY_KEY, await alerts.requestPermission());
      await refreshQueries(queryClient, [scheduledAlerts]);
    } catch (error) {
      showErrorToast(error, {
        operation: 'requestAlertPermission',
        message: 'Couldn’t turn on notifications.',
        retry: requestPermission,
      });
    }
  };
}
