import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { users } from '../../../database/schema/users';
import { refreshQueries } from '../../../hooks/queryClient';
import { useUser } from '../../../hooks/useUser';
import { runWithMediaApi } from '../cloud/mediaSession';
import { fetchRemoteTrips, type RemoteTrips } from '../cloud/remoteTrips';
import { useBackupContext } from './useBackupContext';

/** Fetches the trips in the signed-in account's backup. */
export function useRemoteTrips(isEnabled: boolean): UseQueryResult<RemoteTrips> {
  const context = useBackupContext();
  const queryClient = useQueryClient();
  const { accountId } = useUser();

  return useQuery({
    queryKey: ['remoteTrips', accountId],
    enabled: isEnabled,
    gcTime: 0,
    // A 401 changes the user's row.
    queryFn: ({ signal }) =>
      runWithMediaApi(context, signal, api => fetchRemoteTrips(context, api)).finally(() =>
        refreshQueries(queryClient, [users]),
      ),
  });
}
