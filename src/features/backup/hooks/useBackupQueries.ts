import { findAccountBackup } from '../../../database/repositories/backup';
import { listTripBackupSummaries } from '../../../database/repositories/tripBackupSummaries';
import { accountBackups, type AccountBackup } from '../../../database/schema/accountBackups';
import { tripBackups } from '../../../database/schema/tripBackups';
import { TRIP_TABLES } from '../../../database/tripTables';
import { useConnectionType } from '../../../hooks/useConnectionType';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { usePreferences } from '../../../hooks/usePreferences';
import { getConnectionBlocker, type ConnectionBlocker } from '../utils/backupStatus';
import { getTripBackupStatus, type TripWithBackupStatus } from '../utils/tripBackupStatus';

export function useConnectionBlocker(): ConnectionBlocker | null {
  return getConnectionBlocker(useConnectionType(), usePreferences().isBackupWifiOnly);
}

/** Returns null without an account, and before its first run. */
export function useAccountBackup(accountId: string | null): AccountBackup | null {
  return useDatabaseQuery({
    queryKey: ['accountBackup', accountId],
    tables: [accountBackups],
    read: database => (accountId === null ? null : findAccountBackup(database, accountId)),
  });
}

/** Returns no trips without an account. */
export function useTripBackups(accountId: string | null): TripWithBackupStatus[] {
  return useDatabaseQuery({
    queryKey: ['tripBackups', accountId],
    // Triggers on the trip tables write to `tripBackups`.
    tables: [...TRIP_TABLES, tripBackups],
    read(database) {
      if (accountId === null) {
        return [];
      }
      return listTripBackupSummaries(database).map(trip => ({
        ...trip,
        status: getTripBackupStatus(trip, accountId),
      }));
    },
  });
}
