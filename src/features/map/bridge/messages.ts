// The protocol between the app and the page in map-page/. Each side parses what it receives.
import * as z from 'zod';
import { tileArchiveSchema } from '../../../api/tiles';
import { BASEMAP_NAMES } from '../../../services/basemap';

const MAX_RANGE_BYTES = 16 * 1024 * 1024;

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const waypointPinSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  order: z.number(),
  visited: z.boolean(),
});

const placePinSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  symbol: z.enum(['mountain', 'water', 'tree', 'signpost', 'tent', 'house', 'pin']),
});

const selectionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('waypoint'), id: z.string() }),
  z.object({ type: z.literal('place'), id: z.string() }),
  z.object({ type: z.literal('droppedPin'), coordinates: coordinatesSchema }),
]);

const archiveIdSchema = z.discriminatedUnion('origin', [
  z.object({ origin: z.literal('bundle'), name: z.enum(BASEMAP_NAMES) }),
  z.object({ origin: z.literal('backend'), name: z.string() }),
]);

const insetsSchema = z.object({ top: z.number(), bottom: z.number() });

const snapshotSchema = z.object({
  jpegBase64: z.string().min(1),
  width: z.int().positive(),
  height: z.int().positive(),
});

const appMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setStyle'),
    archives: z.array(tileArchiveSchema),
    unitSystem: z.enum(['metric', 'imperial']),
  }),
  z.object({ type: z.literal('setInsets'), insets: insetsSchema }),
  z.object({ type: z.literal('setTrack'), points: z.array(coordinatesSchema) }),
  z.object({ type: z.literal('setWaypoints'), waypoints: z.array(waypointPinSchema) }),
  z.object({ type: z.literal('setPlaces'), places: z.array(placePinSchema) }),
  z.object({ type: z.literal('setSelection'), selection: selectionSchema.nullable() }),
  z.object({ type: z.literal('setLocation'), location: coordinatesSchema.nullable() }),
  z.object({ type: z.literal('showRoute') }),
  z.object({ type: z.literal('showPoint'), point: coordinatesSchema }),
  z.object({ type: z.literal('captureSnapshot'), requestId: z.int() }),
  /** `base64` is null when the read failed. */
  z.object({ type: z.literal('rangeRead'), requestId: z.int(), base64: z.string().nullable() }),
]);

const pageMessageSchema = z.discriminatedUnion('type', [
  /** The page accepts messages from now on. */
  z.object({ type: z.literal('ready') }),
  /** The first view is completely drawn. */
  z.object({ type: z.literal('rendered') }),
  z.object({ type: z.literal('failed'), reason: z.string() }),
  z.object({ type: z.literal('moved'), center: coordinatesSchema }),
  /** A tap on a pin, a long press, or (null) a tap beside every pin. */
  z.object({ type: z.literal('selected'), selection: selectionSchema.nullable() }),
  z.object({ type: z.literal('snapshotCaptured'), requestId: z.int(), snapshot: snapshotSchema }),
  z.object({
    type: z.literal('readRange'),
    requestId: z.int(),
    archive: archiveIdSchema,
    offset: z.int().nonnegative(),
    length: z.int().positive().max(MAX_RANGE_BYTES),
  }),
]);

export type WaypointPin = z.infer<typeof waypointPinSchema>;
export type PlacePin = z.infer<typeof placePinSchema>;
export type PlaceSymbol = PlacePin['symbol'];
export type MapSelection = z.infer<typeof selectionSchema>;
export type ArchiveId = z.infer<typeof archiveIdSchema>;
/** The heights of the map that the app's controls cover. */
export type MapInsets = z.infer<typeof insetsSchema>;
export type MapSnapshot = z.infer<typeof snapshotSchema>;
export type AppMessage = z.infer<typeof appMessageSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

export function parseAppMessage(json: string): AppMessage {
  return appMessageSchema.parse(JSON.parse(json));
}

export function parsePageMessage(json: string): PageMessage {
  return pageMessageSchema.parse(JSON.parse(json));
}
