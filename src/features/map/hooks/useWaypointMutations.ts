import { showUndoToast } from '../../../components/common/toasts';
import type { Database } from '../../../database/database';
import {
  countWaypoints,
  deleteWaypoint,
  getWaypoint,
  markUnvisited,
  markVisitedThrough,
  moveWaypoint,
  restoreWaypoint,
  updateWaypoint,
  type DeletedWaypoint,
} from '../../../database/repositories/waypoints';
import { todoItems } from '../../../database/schema/todoItems';
import { waypoints, type Waypoint } from '../../../database/schema/waypoints';
import { useDatabaseMutation, type DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';

export type WaypointEdit = Pick<Waypoint, 'id' | 'name' | 'note' | 'order'>;
export type VisitedChange = Pick<Waypoint, 'id' | 'visited'>;

interface WaypointMutations {
  /** Renames, annotates and reorders; the only one of these that the free limits restrict. */
  editWaypoint: DatabaseMutation<WaypointEdit>;
  setVisited: DatabaseMutation<VisitedChange>;
  markVisitedThrough: DatabaseMutation<string, string[]>;
  deleteWaypoint: DatabaseMutation<string, DeletedWaypoint>;
}

export function useWaypointMutations(): WaypointMutations {
  const { formatCount } = useFormatters();
  const undoMarkVisited = useDatabaseMutation({
    operation: 'markUnvisited',
    tables: [waypoints],
    write: markUnvisited,
  });
  const undoDelete = useDatabaseMutation({
    operation: 'restoreWaypoint',
    tables: [waypoints, todoItems],
    write: restoreWaypoint,
  });

  return {
    editWaypoint: useLimitedMutation({
      operation: 'editWaypoint',
      tables: [waypoints],
      write(transaction, { id, name, note, order }: WaypointEdit, guard) {
        const { tripId, order: previousOrder } = getWaypoint(transaction, id);
        guard.assertTripEditable(tripId);
        // "Move down" on the last waypoint asks for an order past the end.
        const nextOrder = Math.min(order, countWaypoints(transaction, tripId));
        guard.assertCountAllowed('waypoints', Math.max(previousOrder, nextOrder), tripId);
        updateWaypoint(transaction, id, { name, note });
        moveWaypoint(transaction, id, nextOrder);
      },
    }),
    setVisited: useDatabaseMutation({
      operation: 'setWaypointVisited',
      tables: [waypoints],
      write: (transaction: Database, { id, visited }: VisitedChange) =>
        updateWaypoint(transaction, id, { visited }),
    }),
    markVisitedThrough: useDatabaseMutation({
      operation: 'markVisitedThrough',
      tables: [waypoints],
      write: markVisitedThrough,
      onWritten: waypointIds =>
        showUndoToast(`${formatCount(waypointIds.length, 'waypoint')} marked visited`, () =>
          undoMarkVisited(waypointIds),
        ),
    }),
    deleteWaypoint: useDatabaseMutation({
      operation: 'deleteWaypoint',
      tables: [waypoints, todoItems],
      write: deleteWaypoint,
      onWritten: deletion =>
        showUndoToast(`${deletion.waypoint.name} deleted`, () => undoDelete(deletion)),
    }),
  };
}
