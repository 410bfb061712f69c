import { insertCanvas } from '../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import type { Trip } from '../../../database/schema/trips';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { clampToRange } from '../../../utils/dates';
import { getToday } from '../../../utils/timeZones';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { assertNewCanvasAllowed } from '../utils/canvasLimits';

/** Creates an empty canvas on the trip's day that is nearest to today. The result is its id. */
export function useCreateCanvas(trip: Trip): DatabaseMutation<Canvas['type'], string> {
  const { clock, createId } = useServices();
  const { formatDate } = useFormatters();

  return useLimitedMutation({
    operation: 'createCanvas',
    tables: [canvases],
    write(transaction, type: Canvas['type'], guard) {
      assertNewCanvasAllowed(transaction, guard, trip.id);
      const id = createId();
      const now = clock.getNow();
      const dayDate = clampToRange(trip, getToday(clock));
      insertCanvas(transaction, {
        id,
        tripId: trip.id,
        type,
        title: formatDate(dayDate, 'long'),
        dayDate,
        dotGrid: false,
        revision: 0,
        backgroundType: type === 'shapes' ? 'nightSky' : 'none',
        backgroundCanvasId: null,
        backgroundPath: null,
        backgroundRevision: null,
        thumbnailPath: null,
        thumbnailRevision: null,
        createdAt: now,
        updatedAt: now,
      });
      return id;
    },
  });
}
