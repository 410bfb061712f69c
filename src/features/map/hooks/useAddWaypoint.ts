import { showToast } from '../../../components/common/toasts';
import { useDialogs } from '../../../components/modals/dialogs';
import {
  appendWaypoints,
  countWaypoints,
  hasWaypointSource,
} from '../../../database/repositories/waypoints';
import { waypoints } from '../../../database/schema/waypoints';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { buildDuplicateDialog } from '../utils/mapDialogs';
import { buildReturnVisitDraft, type WaypointDraft } from '../utils/waypointDrafts';

interface WaypointAdder {
  /** Offers a return visit when the trip already has the draft's `sourceId`. */
  addWaypoint: DatabaseMutation<WaypointDraft>;
  addReturnVisit: DatabaseMutation<WaypointDraft>;
}

export function useAddWaypoint(
  tripId: string,
  onAdded: (draft: WaypointDraft) => void,
): WaypointAdder {
  const { createId } = useServices();
  const { confirm } = useDialogs();
  const insertDraft = useLimitedMutation({
    operation: 'addWaypoint',
    tables: [waypoints],
    write(transaction, draft: WaypointDraft, guard): 'added' | 'duplicate' {
      guard.assertTripEditable(tripId);
      if (hasWaypointSource(transaction, tripId, draft.sourceId)) {
        return 'duplicate';
      }
      guard.assertCountAllowed('waypoints', countWaypoints(transaction, tripId) + 1, tripId);
      appendWaypoints(transaction, tripId, [{ ...draft, id: createId() }]);
      return 'added';
    },
  });

  function addWaypoint(draft: WaypointDraft, onSuccess?: () => void): void {
    insertDraft(draft, async outcome => {
      if (outcome === 'added') {
        showToast({ type: 'success', message: `${draft.name} added` });
        onAdded(draft);
        onSuccess?.();
      } else if (await confirm(buildDuplicateDialog(draft.name))) {
        addReturnVisit(draft, onSuccess);
      }
    });
  }

  function addReturnVisit(draft: WaypointDraft, onSuccess?: () => void): void {
    addWaypoint(buildReturnVisitDraft(draft, createId()), onSuccess);
  }

  return { addWaypoint, addReturnVisit };
}
