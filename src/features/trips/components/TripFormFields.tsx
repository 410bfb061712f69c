import Calendar from 'lucide-react-native/icons/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { TextInput } from '../../../components/ui/TextInput';
import { Touchable } from '../../../components/ui/Touchable';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { addDays, countDaysBetween, type IsoDate } from '../../../utils/dates';
import type { TripFormValues } from '../utils/tripForm';
import { FormStep, type FormStepProps } from './FormStep';

interface TripFormFieldsProps {
  control: Control<TripFormValues>;
  isReadOnly: boolean;
}

type StepProps = Pick<FormStepProps, 'stepNumber' | 'label' | 'icon'>;

interface TextStepProps extends StepProps, TripFormFieldsProps {
  name: 'name' | 'notes';
  placeholder: string;
  isMultiline?: boolean;
}

function TextStep({
  control,
  name,
  placeholder,
  isMultiline,
  isReadOnly,
  ...stepProps
}: TextStepProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FormStep {...stepProps} isComplete={value.trim() !== ''} error={fieldState.error?.message}>
      <TextInput
        ref={ref}
        aria-label={stepProps.label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        readOnly={isReadOnly}
        multiline={isMultiline}
        autoCapitalize={isMultiline ? 'sentences' : 'words'}
        style={isMultiline ? styles.multilineInput : styles.input}
      />
    </FormStep>
  );
}

interface DateStepProps extends StepProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  error?: string;
  isReadOnly: boolean;
  onChange(value: IsoDate): void;
}

function DateStep({
  value,
  minimumDate,
  error,
  isReadOnly,
  onChange,
  ...stepProps
}: DateStepProps): ReactNode {
  const dateText = useFormatters().formatDate(value, 'longWithYear');
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: stepProps.label,
    value,
    minimumDate,
    onConfirm: onChange,
  });
  return (
    <>
      <Touchable
        aria-label={`${stepProps.label}, ${dateText}`}
        disabled={isReadOnly}
        onPress={openPicker}
      >
        <FormStep {...stepProps} isComplete={error === undefined} error={error}>
          <Text variant="input">{dateText}</Text>
        </FormStep>
      </Touchable>
      {picker}
    </>
  );
}

export function TripFormFields(props: TripFormFieldsProps): ReactNode {
  const { control, isReadOnly } = props;
  const start = useController({ control, name: 'startDate' });
  const end = useController({ control, name: 'endDate' });

  function handleStartDateChange(startDate: IsoDate): void {
    start.field.onChange(startDate);
    // A start after the end keeps the trip's length, which the form shows before it is saved.
    if (startDate > end.field.value) {
      end.field.onChange(addDays(startDate, countDaysBetween(start.field.value, end.field.value)));
    }
  }

  return (
    <Card style={styles.card}>
      <TextStep
        {...props}
        stepNumber={1}
        name="name"
        label="Trip name"
        icon={PenLine}
        placeholder="Where are you headed?"
      />
      <DateStep
        stepNumber={2}
        label="Start date"
        icon={Calendar}
        value={start.field.value}
        isReadOnly={isReadOnly}
        onChange={handleStartDateChange}
      />
      <DateStep
        stepNumber={3}
        label="End date"
        icon={CalendarCheck}
        value={end.field.value}
        minimumDate={start.field.value}
        error={end.fieldState.error?.message}
        isReadOnly={isReadOnly}
        onChange={end.field.onChange}
      />
      <TextStep
        {...props}
        stepNumber={4}
        name="notes"
        label="Notes (optional)"
        icon={NotepadText}
        placeholder="Permits, shuttle times and where you left the car"
        isMultiline
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, borderRadius: radii.xl },
  // The margins keep a full touch target inside the height of one text line.
  input: { minHeight: sizes.touchTarget, marginVertical: -11, paddingVertical: 11 },
  multilineInput: { minHeight: sizes.touchTarget, textAlignVertical: 'top' },
});
