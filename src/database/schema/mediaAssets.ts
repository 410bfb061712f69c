import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { trips } from './trips';

export const mediaAssets = sqliteTable(
  'media_assets',
  {
    id: text('id').primaryKey(),
    tripId: text('trip_id')
      .notNull()
      .references(() => trips.id, { onDelete: 'cascade' }),
    kind: text('kind', { enum: ['photo', 'mapSnapshot'] }).notNull(),
    /** A JPEG, relative to the documents directory, which moves when iOS updates the app. */
    localPath: text('local_path').notNull(),
    remoteKey: text('remote_key'),
    filter: text('filter'),
    caption: text('caption').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    uploadState: text('upload_state', {
      enum: ['local', 'uploading', 'uploaded', 'failed'],
    }).notNull(),
    createdAt: integer('created_at').notNull(),
  },
  table => [
    index('media_assets_trip_id').on(table.tripId, table.createdAt),
    index('media_assets_upload_state').on(table.uploadState),
  ],
);

export type MediaAsset = typeof mediaAssets.$inferSelect;
