import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Database } from '../database';
import { mediaAssets, type MediaAsset } from '../schema/mediaAssets';
import { tripBackups, type TripBackup } from '../schema/tripBackups';
import { trips } from '../schema/trips';
import type { TripWithCover } from './trips';

export type TripBackupSummary = Pick<TripWithCover, 'id' | 'name' | 'coverName' | 'coverPath'> & {
  /** The account that the trip is attached to. */
  accountId: string | null;
  /** Null before the trip's first backup run. */
  documentState: TripBackup['documentState'] | null;
  conflictEtag: string | null;
  mediaCount: number;
  uploadedMediaCount: number;
  failedMediaCount: number;
};

/** Returns the upload progress of every trip, latest first, from one query. */
export function listTripBackupSummaries(database: Database): TripBackupSummary[] {
  const covers = alias(mediaAssets, 'covers');
  const countMedia = (uploadState?: MediaAsset['uploadState']): SQL<number> =>
    database.$count(
      mediaAssets,
      and(
        eq(mediaAssets.tripId, trips.id),
        uploadState && eq(mediaAssets.uploadState, uploadState),
      ),
    );

  return database
    .select({
      id: trips.id,
      accountId: sql<string | null>`coalesce(${tripBackups.accountId}, ${trips.userId})`,
      name: trips.name,
      coverName: trips.coverName,
      coverPath: covers.localPath,
      documentState: tripBackups.documentState,
      conflictEtag: tripBackups.conflictEtag,
      mediaCount: countMedia(),
      uploadedMediaCount: countMedia('uploaded'),
      failedMediaCount: countMedia('failed'),
    })
    .from(trips)
    .leftJoin(covers, eq(covers.id, trips.coverMediaId))
    .leftJoin(tripBackups, eq(tripBackups.tripId, trips.id))
    .orderBy(desc(trips.startDate), trips.createdAt, trips.id)
    .all();
}
