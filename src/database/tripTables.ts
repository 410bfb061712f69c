import { canvasElements } from './schema/canvasElements';
import { canvases } from './schema/canvases';
import { gearItems } from './schema/gearItems';
import { groupMembers } from './schema/groupMembers';
import { mediaAssets } from './schema/mediaAssets';
import { todoItems } from './schema/todoItems';
import { tracks } from './schema/tracks';
import { trips } from './schema/trips';
import { waypoints } from './schema/waypoints';

/** Every table that holds a trip's records. */
export const TRIP_TABLES = [
  trips,
  gearItems,
  todoItems,
  waypoints,
  tracks,
  mediaAssets,
  canvases,
  canvasElements,
  groupMembers,
];
