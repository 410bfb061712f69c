import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { FormTextField } from '../../../components/ui/FormTextField';
import { captionFormSchema } from '../utils/captionForm';

interface CaptionSheetProps {
  caption: string;
  onSave(caption: string): void;
  onClose(): void;
}

export function CaptionSheet({ caption, onSave, onClose }: CaptionSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(captionFormSchema),
    defaultValues: { caption },
  });
  const submitForm = handleSubmit(values => onSave(values.caption));

  return (
    <Sheet title="Edit caption" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="caption"
        label="Caption"
        placeholder="Where was this, and what happened?"
        multiline
      />
      <Button label="Save caption" onPress={submitForm} />
    </Sheet>
  );
}
