import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/ui/Chip';
import { Columns } from '../../../components/ui/Columns';
import { DateField } from '../../../components/ui/DateField';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Icon } from '../../../components/ui/Icon';
import { StepperField } from '../../../components/ui/StepperField';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { sizes, spacing } from '../../../theme/tokens';
import type { DateRange } from '../../../utils/dates';
import { WEIGHT_UNITS } from '../../../utils/units';
import { GEAR_LIMITS, type GearFormValues } from '../utils/gearForm';
import { CategoryPicker } from './CategoryPicker';

interface ControlProps {
  control: Control<GearFormValues>;
}

function WeightUnitButton({ control }: ControlProps): ReactNode {
  const { small, large } = WEIGHT_UNITS[useFormatters().unitSystem];
  const { field } = useController({ control, name: 'weightUnit' });
  const otherUnit = field.value === small ? large : small;

  return (
    <Touchable
      aria-label={`Weight unit, ${field.value}`}
      accessibilityHint={`Switches to ${otherUnit}`}
      onPress={() => field.onChange(otherUnit)}
      style={styles.unitButton}
    >
      <Text variant="input" color="label">
        {field.value}
      </Text>
      <Icon icon={ChevronsUpDown} color="muted" size={14} />
    </Touchable>
  );
}

/** An item is worn, consumable or neither, so selecting one chip clears the other. */
function WeightClassChips({ control }: ControlProps): ReactNode {
  const worn = useController({ control, name: 'worn' }).field;
  const consumable = useController({ control, name: 'consumable' }).field;

  function setFlags(isWorn: boolean, isConsumable: boolean): void {
    worn.onChange(isWorn);
    consumable.onChange(isConsumable);
  }

  return (
    <View style={styles.chips}>
      <Chip
        label="Worn"
        icon={Footprints}
        isSelected={worn.value}
        onPress={() => setFlags(!worn.value, false)}
      />
      <Chip
        label="Consumable"
        icon={Flame}
        isSelected={consumable.value}
        onPress={() => setFlags(false, !consumable.value)}
      />
    </View>
  );
}

interface GearFormFieldsProps extends ControlProps {
  tripDates: DateRange;
}

export function GearFormFields({ control, tripDates }: GearFormFieldsProps): ReactNode {
  const quantity = useController({ control, name: 'quantity' });
  const requiredDate = useController({ control, name: 'requiredDate' }).field;
  const category = useController({ control, name: 'category' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What are you bringing?"
      />
      <Columns style={styles.columns}>
        <StepperField
          label="Quantity"
          value={quantity.field.value}
          minimum={1}
          maximum={GEAR_LIMITS.quantity}
          error={quantity.fieldState.error?.message}
          onChange={quantity.field.onChange}
        />
        <FormTextField
          control={control}
          name="weight"
          label="Weight each"
          placeholder="Optional"
          inputMode="decimal"
          trailing={<WeightUnitButton control={control} />}
          inputStyle={styles.weightInput}
        />
      </Columns>
      <DateField
        label="Required date"
        value={requiredDate.value}
        tripDates={tripDates}
        onChange={requiredDate.onChange}
      />
      <CategoryPicker value={category.value} onChange={category.onChange} />
      <WeightClassChips control={control} />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Size, brand or where it’s stored"
        multiline
        inputStyle={styles.noteInput}
      />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.md },
  weightInput: { paddingRight: 0 },
  unitButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 10,
  },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  noteInput: { minHeight: sizes.touchTarget },
});
