import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { FormTextField } from '../../../components/ui/FormTextField';
import type { DateRange } from '../../../utils/dates';
import { pageDetailsSchema, type PageDetails } from '../utils/pageDetailsForm';

interface PageDetailsSheetProps {
  details: PageDetails;
  tripDates: DateRange;
  onSave(details: PageDetails): void;
  onClose(): void;
}

export function PageDetailsSheet({
  details: { title, dayDate },
  tripDates,
  onSave,
  onClose,
}: PageDetailsSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(pageDetailsSchema),
    defaultValues: { title, dayDate },
  });
  const submitForm = handleSubmit(values => onSave(values));

  return (
    <Sheet title="Page details" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        returnKeyType="done"
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="dayDate"
        render={({ field }) => (
          <DateField
            label="Day"
            value={field.value}
            tripDates={tripDates}
            onChange={field.onChange}
          />
        )}
      />
      <Button label="Save" onPress={submitForm} />
    </Sheet>
  );
}
