import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { Coordinates } from '../../../utils/geodesy';
import { formatCoordinates } from '../utils/coordinates';
import { newWaypointFormSchema, type NewWaypointValues } from '../utils/waypointForms';

interface NewWaypointSheetProps {
  defaultName: string;
  /** Null when the hiker types them. */
  coordinates: Coordinates | null;
  onSave(values: NewWaypointValues): void;
  onClose(): void;
}

export function NewWaypointSheet({
  defaultName,
  coordinates,
  onSave,
  onClose,
}: NewWaypointSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: defaultName,
      coordinates: coordinates ? formatCoordinates(coordinates) : '',
      note: '',
    },
    resolver: zodResolver(newWaypointFormSchema),
  });

  return (
    <Sheet title="New waypoint" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="coordinates"
        label="Coordinates"
        placeholder="46.9383, -121.8621"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Water, camp, resupply…"
        multiline
      />
      <Button label="Add to route" onPress={handleSubmit(values => onSave(values))} />
    </Sheet>
  );
}
