import { z } from 'zod';
import { canvases } from '../../../database/schema/canvases';
import { GEAR_CATEGORIES } from '../../../database/schema/gearItems';
import { mediaAssets } from '../../../database/schema/mediaAssets';
import { todoItems } from '../../../database/schema/todoItems';
import { COVER_NAMES } from '../../../database/schema/trips';
import { tripFormSchema } from '../../trips/utils/tripForm';

// docs/backup-format.md describes these documents.

export const ARCHIVE_FORMAT = 'ridgenote-trip';
export const ARCHIVE_VERSION = 1;
export const MAX_DOCUMENT_MEGABYTES = 20;

/** An id that becomes part of a file path or a remote key. */
export const pathIdSchema = z.string().regex(/^[a-z0-9_-]{1,64}$/);

const idSchema = z.string().min(1);
const dateSchema = z.iso.date();
const timestampSchema = z.int().min(0).max(Date.UTC(9999, 0));
const latSchema = z.number().min(-90).max(90);
const lonSchema = z.number().min(-180).max(180);

const tripSchema = z
  .object({
    id: pathIdSchema,
    userId: idSchema.nullable(),
    name: tripFormSchema.shape.name,
    startDate: dateSchema,
    endDate: dateSchema,
    notes: z.string(),
    coverName: z.enum(COVER_NAMES),
    coverMediaId: idSchema.nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(trip => trip.startDate <= trip.endDate);

const trackSchema = z.object({
  name: z.string(),
  points: z.array(z.tuple([latSchema, lonSchema, z.number().nullable()])).min(2),
});

const waypointSchema = z.object({
  id: idSchema,
  name: z.string(),
  lat: latSchema,
  lon: lonSchema,
  elevationMeters: z.number().nullable(),
  note: z.string(),
  sourceId: z.string(),
  order: z.int().min(1),
  visited: z.boolean(),
});

const gearItemSchema = z.object({
  id: idSchema,
  name: z.string(),
  quantity: z.int().min(1),
  category: z.enum(GEAR_CATEGORIES),
  requiredDate: dateSchema,
  packed: z.boolean(),
  note: z.string(),
  weightGrams: z.number().min(0).nullable(),
  worn: z.boolean(),
  consumable: z.boolean(),
  updatedAt: timestampSchema,
});

const todoItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  dayDate: dateSchema,
  time: z.iso.time({ precision: z.TimePrecision.Minute }).nullable(),
  waypointId: idSchema.nullable(),
  alertEnabled: z.boolean(),
  status: z.enum(todoItems.status.enumValues),
  updatedAt: timestampSchema,
});

const mediaAssetSchema = z.object({
  id: pathIdSchema,
  kind: z.enum(mediaAssets.kind.enumValues),
  filter: z.string().nullable(),
  caption: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  createdAt: timestampSchema,
});

const canvasSchema = z.object({
  id: pathIdSchema,
  documentId: pathIdSchema,
  type: z.enum(canvases.type.enumValues),
  title: z.string(),
  dayDate: dateSchema,
  dotGrid: z.boolean(),
  revision: z.int(),
  backgroundType: z.enum(canvases.backgroundType.enumValues),
  backgroundCanvasId: idSchema.nullable(),
  backgroundImageId: pathIdSchema.nullable(),
  backgroundRevision: z.int().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const elementSchema = z.object({
  id: idSchema,
  kind: z.string(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  height: z.number(),
  rotation: z.number(),
  z: z.number(),
  payload: z.string(),
});

/** The part of the trip document that every version shares. */
export const headerSchema = z.object({
  format: z.literal(ARCHIVE_FORMAT),
  version: z.int().min(1),
});

export const tripDocumentSchema = headerSchema.extend({
  snapshotId: idSchema,
  trip: tripSchema,
  track: trackSchema.nullable(),
  waypoints: z.array(waypointSchema),
  gearItems: z.array(gearItemSchema),
  todoItems: z.array(todoItemSchema),
  mediaAssets: z.array(mediaAssetSchema),
  canvases: z.array(canvasSchema),
});

export const canvasDocumentSchema = z.object({
  canvasId: idSchema,
  elements: z.array(elementSchema),
});

export type TripDocument = z.infer<typeof tripDocumentSchema>;
export type CanvasDocument = z.infer<typeof canvasDocumentSchema>;
export type ArchivedCanvas = z.infer<typeof canvasSchema>;
export type ArchivedElement = z.infer<typeof elementSchema>;
