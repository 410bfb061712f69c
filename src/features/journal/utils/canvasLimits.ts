import type { Database } from '../../../database/database';
import { countCanvases, listCanvases } from '../../../database/repositories/canvases';
import type { Canvas } from '../../../database/schema/canvases';
import type { LimitGuard } from '../../subscription/utils/limitGuard';

export function assertNewCanvasAllowed(
  database: Database,
  guard: LimitGuard,
  tripId: string,
): void {
  guard.assertTripEditable(tripId);
  guard.assertCountAllowed('canvases', countCanvases(database, tripId) + 1, tripId);
}

export function assertCanvasEditable(
  database: Database,
  guard: LimitGuard,
  { id, tripId }: Pick<Canvas, 'id' | 'tripId'>,
): void {
  const position = listCanvases(database, tripId).findIndex(canvas => canvas.id === id) + 1;
  guard.assertTripEditable(tripId);
  guard.assertCountAllowed('canvases', position, tripId);
}
