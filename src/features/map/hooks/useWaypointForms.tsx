import { useState, type ReactNode } from 'react';
import type { Waypoint } from '../../../database/schema/waypoints';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import type { Coordinates } from '../../../utils/geodesy';
import { EditWaypointSheet } from '../components/EditWaypointSheet';
import { NewWaypointSheet } from '../components/NewWaypointSheet';
import { buildCoordinatesDraft, type WaypointDraft } from '../utils/waypointDrafts';
import type { WaypointEdit } from './useWaypointMutations';

type OpenForm =
  { type: 'new'; coordinates: Coordinates | null } | { type: 'edit'; waypoint: Waypoint };

interface WaypointFormsOptions {
  waypointCount: number;
  addWaypoint: DatabaseMutation<WaypointDraft>;
  editWaypoint: DatabaseMutation<WaypointEdit>;
}

interface WaypointForms {
  /** Render this; it is null while no form is open. */
  formSheet: ReactNode;
  openNewForm(coordinates: Coordinates | null): void;
  openEditForm(waypoint: Waypoint): void;
}

export function useWaypointForms({
  waypointCount,
  addWaypoint,
  editWaypoint,
}: WaypointFormsOptions): WaypointForms {
  const [form, setForm] = useState<OpenForm | null>(null);
  const closeForm = (): void => setForm(null);

  function renderForm(openForm: OpenForm): ReactNode {
    return openForm.type === 'new' ? (
      <NewWaypointSheet
        defaultName={`Waypoint ${waypointCount + 1}`}
        coordinates={openForm.coordinates}
        onSave={values => addWaypoint(buildCoordinatesDraft(values), closeForm)}
        onClose={closeForm}
      />
    ) : (
      <EditWaypointSheet
        waypoint={openForm.waypoint}
        waypointCount={waypointCount}
        onSave={edit => editWaypoint(edit, closeForm)}
        onClose={closeForm}
      />
    );
  }

  return {
    formSheet: form && renderForm(form),
    // A location fix can arrive while another form is open, and must not replace what was typed.
    openNewForm: coordinates => setForm(openForm => openForm ?? { type: 'new', coordinates }),
    openEditForm: waypoint => setForm({ type: 'edit', waypoint }),
  };
}
