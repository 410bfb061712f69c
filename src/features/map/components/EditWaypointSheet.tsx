import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { Waypoint } from '../../../database/schema/waypoints';
import type { WaypointEdit } from '../hooks/useWaypointMutations';
import { createEditWaypointFormSchema } from '../utils/waypointForms';

interface EditWaypointSheetProps {
  waypoint: Waypoint;
  waypointCount: number;
  onSave(edit: WaypointEdit): void;
  onClose(): void;
}

export function EditWaypointSheet({
  waypoint,
  waypointCount,
  onSave,
  onClose,
}: EditWaypointSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: waypoint.name, note: waypoint.note, order: String(waypoint.order) },
    resolver: zodResolver(createEditWaypointFormSchema(waypointCount)),
  });

  return (
    <Sheet title="Edit waypoint" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="order"
        label="Position in route"
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Water, camp, resupply…"
        multiline
      />
      <Button
        label="Save waypoint"
        onPress={handleSubmit(values => onSave({ ...values, id: waypoint.id }))}
      />
    </Sheet>
  );
}
