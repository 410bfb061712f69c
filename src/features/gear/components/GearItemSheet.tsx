import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import type { GearItem } from '../../../database/schema/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import type { DateRange } from '../../../utils/dates';
import { WEIGHT_UNITS } from '../../../utils/units';
import { applyGearFormValues, gearFormSchema, convertToGearFormValues } from '../utils/gearForm';
import { GearFormFields } from './GearFormFields';

interface GearItemSheetProps {
  item: GearItem;
  isNew: boolean;
  tripDates: DateRange;
  onSave(item: GearItem): void;
  onDelete(item: GearItem): void;
  onClose(): void;
}

export function GearItemSheet({
  item,
  isNew,
  tripDates,
  onSave,
  onDelete,
  onClose,
}: GearItemSheetProps): ReactNode {
  const { unitSystem } = useFormatters();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    defaultValues: convertToGearFormValues(item, WEIGHT_UNITS[unitSystem].small),
    resolver: zodResolver(gearFormSchema),
  });

  return (
    <Sheet
      title={isNew ? 'Add gear' : 'Edit gear'}
      hasUnsavedChanges={isDirty}
      headerActions={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete item"
            color="danger"
            onPress={() => onDelete(item)}
          />
        )
      }
      footer={
        <Button
          label={isNew ? 'Add to list' : 'Save'}
          onPress={handleSubmit(values => onSave(applyGearFormValues(item, values)))}
        />
      }
      onClose={onClose}
    >
      <GearFormFields control={control} tripDates={tripDates} />
    </Sheet>
  );
}
