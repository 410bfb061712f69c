import {
  incrementCanvasRevision,
  updateCanvas,
} from '../../../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../../../database/schema/canvases';
import type { DatabaseMutation } from '../../../../../hooks/useDatabaseMutation';
import { useServices } from '../../../../../services/ServicesContext';
import { useLimitedMutation } from '../../../../subscription/hooks/useLimitedMutation';
import { assertCanvasEditable } from '../../../utils/canvasLimits';

/** Returns a mutation for the columns that change what the page shows: its dots and its background. */
export function useUpdatePage(canvas: Canvas): DatabaseMutation<Partial<Canvas>> {
  const { clock } = useServices();
  return useLimitedMutation({
    operation: 'updatePage',
    tables: [canvases],
    write(transaction, changes: Partial<Canvas>, guard) {
      assertCanvasEditable(transaction, guard, canvas);
      updateCanvas(transaction, canvas.id, changes);
      incrementCanvasRevision(transaction, canvas.id, clock.getNow());
    },
  });
}
