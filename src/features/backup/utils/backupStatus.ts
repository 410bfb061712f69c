import type { BackupFailure } from '../../../database/schema/accountBackups';
import type { User } from '../../../database/schema/users';
import type { ConnectionType } from '../../../services/connectivity';
import type { TripBackupStatus, TripWithBackupStatus } from './tripBackupStatus';

export type ConnectionBlocker = 'offline' | 'wifiRequired';

export type BackupStatus =
  'signedOut' | 'sessionExpired' | 'running' | ConnectionBlocker | BackupFailure | TripBackupStatus;

interface BackupConditions extends Pick<User, 'accountId' | 'isSessionExpired'> {
  hasPlus: boolean;
  isRunning: boolean;
  connectionBlocker: ConnectionBlocker | null;
  failure: BackupFailure | null;
  trips: readonly TripWithBackupStatus[];
}

const TRIP_STATUS_PRECEDENCE = ['conflict', 'failed', 'pending', 'otherAccount'] as const;

export function getConnectionBlocker(
  connectionType: ConnectionType,
  isWifiOnly: boolean,
): ConnectionBlocker | null {
  if (connectionType === 'offline') {
    return 'offline';
  }
  return connectionType === 'cellular' && isWifiOnly ? 'wifiRequired' : null;
}

/** Returns the one fact about the backup that matters most. */
export function getBackupStatus(conditions: BackupConditions): BackupStatus {
  const { accountId, isSessionExpired, hasPlus, isRunning, connectionBlocker, failure } =
    conditions;
  if (!hasPlus) {
    return 'plusRequired';
  }
  if (accountId === null) {
    return 'signedOut';
  }
  if (isSessionExpired) {
    return 'sessionExpired';
  }
  if (isRunning) {
    return 'running';
  }

  const tripStatuses = new Set(conditions.trips.map(trip => trip.status));
  const hasWork = failure !== null || tripStatuses.has('failed') || tripStatuses.has('pending');
  if (connectionBlocker && hasWork) {
    return connectionBlocker;
  }
  return failure ?? TRIP_STATUS_PRECEDENCE.find(status => tripStatuses.has(status)) ?? 'uploaded';
}

export interface MediaProgress {
  uploadedCount: number;
  totalCount: number;
}

export function getMediaProgress(trips: readonly TripWithBackupStatus[]): MediaProgress {
  const ownTrips = trips.filter(trip => trip.status !== 'otherAccount');
  return {
    uploadedCount: ownTrips.reduce((count, trip) => count + trip.uploadedMediaCount, 0),
    totalCount: ownTrips.reduce((count, trip) => count + trip.mediaCount, 0),
  };
}
