import type { TripBackupSummary } from '../../../database/repositories/tripBackupSummaries';

export type TripBackupStatus = 'otherAccount' | 'conflict' | 'failed' | 'pending' | 'uploaded';

export type TripWithBackupStatus = TripBackupSummary & { status: TripBackupStatus };

function isOfOtherAccount(trip: TripBackupSummary, accountId: string): boolean {
  return trip.accountId !== null && trip.accountId !== accountId;
}

/** Returns false for a trip that is uploaded only after the hiker agrees. */
export function isUploadAllowed(trip: TripBackupSummary, accountId: string): boolean {
  return !isOfOtherAccount(trip, accountId) && trip.conflictEtag === null;
}

export function hasPendingDocuments({ documentState }: TripBackupSummary): boolean {
  return documentState !== 'uploaded' && documentState !== 'failed';
}

export function hasPendingMedia(trip: TripBackupSummary): boolean {
  return trip.uploadedMediaCount + trip.failedMediaCount < trip.mediaCount;
}

export function getTripBackupStatus(trip: TripBackupSummary, accountId: string): TripBackupStatus {
  if (isOfOtherAccount(trip, accountId)) {
    return 'otherAccount';
  }
  if (trip.conflictEtag !== null) {
    return 'conflict';
  }
  if (trip.documentState === 'failed' || trip.failedMediaCount > 0) {
    return 'failed';
  }
  return hasPendingDocuments(trip) || hasPendingMedia(trip) ? 'pending' : 'uploaded';
}
