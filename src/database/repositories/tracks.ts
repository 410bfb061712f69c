import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { tracks, type Track } from '../schema/tracks';

export function findTrack(database: Database, tripId: string): Track | null {
  return database.select().from(tracks).where(eq(tracks.tripId, tripId)).get() ?? null;
}

/** Replaces the track of `track.tripId`, if it has one. */
export function saveTrack(database: Database, track: Track): void {
  deleteTrack(database, track.tripId);
  database.insert(tracks).values(track).run();
}

export function deleteTrack(database: Database, tripId: string): void {
  database.delete(tracks).where(eq(tracks.tripId, tripId)).run();
}
