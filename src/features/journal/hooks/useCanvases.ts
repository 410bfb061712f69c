import { listCanvases } from '../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';

/** Returns the trip's canvases in order of creation. */
export function useCanvases(tripId: string): Canvas[] {
  return useDatabaseQuery({
    queryKey: ['canvases', tripId],
    tables: [canvases],
    read: database => listCanvases(database, tripId),
  });
}
