import { incrementCanvasRevision, listCanvases, updateCanvas } from '../../../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../../../database/schema/canvases';
import type { DatabaseMutation } from '../../../../../hooks/useDatabaseMutation';
import { useServices } from '../../../../../services/ServicesContext';
import { useLimitedMutation } from '../../../../subscription/hooks/useLimitedMutation';

/** Returns a mutation for the columns that change what the page shows: its dots and its background. */
export function useUpdatePage({ id, tripId }: Canvas): DatabaseMutation<Partial<Canvas>> {
  const { clock } = useServices();
  return useLimitedMutation({
    operation: 'updatePage',
    tables: [canvases],
    write(transaction, changes: Partial<Canvas>, guard) {
      const index = listCanvases(transaction, tripId).findIndex(canvas => canvas.id === id);
      guard.assertTripEditable(tripId);
      guard.assertCountAllowed('canvases', index + 1, tripId);
      updateCanvas(transaction, id, changes);
      incrementCanvasRevision(transaction, id, clock.getNow());
    },
  });
}
