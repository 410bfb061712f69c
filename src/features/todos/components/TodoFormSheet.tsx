import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { IconButton } from '../../../components/ui/IconButton';
import type { Trip } from '../../../database/schema/trips';
import { todoFormSchema, type TodoFormValues } from '../utils/todoForm';
import {
  AlertField,
  DayField,
  RepeatField,
  StatusField,
  TimeField,
  WaypointField,
} from './TodoFormFields';

interface TodoFormSheetProps {
  trip: Trip;
  initialValues: TodoFormValues;
  onSave(values: TodoFormValues): void;
  /** Absent for a new to-do. */
  onDelete?(): void;
  onClose(): void;
}

export function TodoFormSheet({
  trip,
  initialValues,
  onSave,
  onDelete,
  onClose,
}: TodoFormSheetProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: initialValues, resolver: zodResolver(todoFormSchema) });
  const isNew = onDelete === undefined;

  return (
    <Sheet
      title={isNew ? 'Add to-do' : 'Edit to-do'}
      hasUnsavedChanges={isDirty}
      headerActions={
        onDelete && (
          <IconButton
            icon={Trash}
            label="Delete to-do"
            color="danger"
            iconSize={20}
            onPress={onDelete}
          />
        )
      }
      footer={
        <Button
          label={isNew ? 'Add to plan' : 'Save changes'}
          onPress={handleSubmit(values => onSave(values))}
        />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What needs doing?"
        enterKeyHint="done"
      />
      <DayField control={control} trip={trip} />
      <TimeField control={control} />
      <WaypointField control={control} trip={trip} />
      <View>
        <AlertField control={control} isNew={isNew} />
        {isNew ? <RepeatField control={control} trip={trip} /> : <StatusField control={control} />}
      </View>
    </Sheet>
  );
}
