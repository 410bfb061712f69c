import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useController, useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { DateField } from '../../../components/ui/DateField';
import { SelectField } from '../../../components/ui/SelectField';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { DEFAULT_ALERT_TIME } from '../../../database/schema/todoItems';
import type { Trip } from '../../../database/schema/trips';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useClockValue } from '../../../hooks/useClock';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import { addDays, countDays } from '../../../utils/dates';
import { getRepeatRange, hasPastAlert, type TodoFormValues } from '../utils/todoForm';
import { WaypointPickerSheet } from './WaypointPickerSheet';

interface FormFieldProps {
  control: Control<TodoFormValues>;
}

interface TripFieldProps extends FormFieldProps {
  trip: Trip;
}

export function DayField({ control, trip }: TripFieldProps): ReactNode {
  const { field } = useController({ control, name: 'dayDate', rules: { deps: 'repeatEndDate' } });
  return <DateField label="Day" tripDates={trip} value={field.value} onChange={field.onChange} />;
}

export function TimeField({ control }: FormFieldProps): ReactNode {
  const { formatTime } = useFormatters();
  const { field } = useController({ control, name: 'time' });
  const { openPicker, picker } = useDateTimePicker({
    mode: 'time',
    title: 'Time',
    value: field.value ?? DEFAULT_ALERT_TIME,
    onConfirm: field.onChange,
  });

  return (
    <>
      <SelectField
        label="Time"
        icon={Clock}
        placeholder="Any time"
        value={field.value && formatTime(field.value)}
        onPress={openPicker}
        onClear={() => field.onChange(null)}
      />
      {picker}
    </>
  );
}

export function WaypointField({ control, trip }: TripFieldProps): ReactNode {
  const { field } = useController({ control, name: 'waypoint' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect({ id, name }: Waypoint): void {
    setIsPickerOpen(false);
    field.onChange({ id, name });
  }

  return (
    <>
      <SelectField
        label="Waypoint"
        icon={MapPin}
        placeholder="None"
        value={field.value?.name ?? null}
        onPress={() => setIsPickerOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isPickerOpen && (
        <WaypointPickerSheet
          tripId={trip.id}
          selectedId={field.value?.id ?? null}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function AlertField({ control, isNew }: FormFieldProps & { isNew: boolean }): ReactNode {
  const { formatTime } = useFormatters();
  const { field } = useController({ control, name: 'alertEnabled' });
  const [dayDate, time, status, repeatEndDate] = useWatch({
    control,
    name: ['dayDate', 'time', 'status', 'repeatEndDate'],
  });
  const isPast = useClockValue(clock =>
    hasPastAlert({ dayDate, time, status, alertEnabled: field.value }, clock),
  );
  const { dirtyFields } = useFormState({ control });
  // A saved alert that has since fired, as when it opened this form, needs no warning.
  const isChanged = isNew || dirtyFields.alertEnabled || dirtyFields.dayDate || dirtyFields.time;
  const timeText = formatTime(time ?? DEFAULT_ALERT_TIME);
  const hint = time === null ? 'unless you pick a time' : 'even without signal';

  return (
    <>
      <SwitchRow
        label="Alert"
        icon={Bell}
        description={isPast && !isChanged ? `Was due at ${timeText}` : `At ${timeText}, ${hint}`}
        isOn={field.value}
        onChange={field.onChange}
      />
      {isPast && isChanged && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={
            repeatEndDate === null
              ? 'This time has passed. Pick a later one.'
              : 'Days on which this time has passed get no alert.'
          }
          style={styles.detail}
        />
      )}
    </>
  );
}

export function StatusField({ control }: FormFieldProps): ReactNode {
  const { field } = useController({ control, name: 'status' });
  return (
    <SwitchRow
      label="Done"
      icon={CircleCheck}
      isOn={field.value === 'done'}
      onChange={isDone => field.onChange(isDone ? 'done' : 'open')}
    />
  );
}

export function RepeatField({ control, trip }: TripFieldProps): ReactNode {
  const { formatCount } = useFormatters();
  const { field, fieldState } = useController({ control, name: 'repeatEndDate' });
  const dayDate = useWatch({ control, name: 'dayDate' });
  const dayCount = countDays(getRepeatRange({ dayDate, repeatEndDate: field.value }));
  const defaultEndDate = dayDate < trip.endDate ? trip.endDate : addDays(dayDate, 1);

  return (
    <>
      <SwitchRow
        label="Repeat every day"
        icon={Repeat}
        description={dayCount > 1 ? `Adds ${formatCount(dayCount, 'to-do')}, one a day` : undefined}
        isOn={field.value !== null}
        onChange={isOn => field.onChange(isOn ? defaultEndDate : null)}
      />
      {field.value !== null && (
        <DateField
          label="Last day"
          tripDates={trip}
          value={field.value}
          minimumDate={dayDate}
          error={fieldState.error?.message}
          onChange={field.onChange}
          style={styles.detail}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { marginVertical: spacing.xs },
});
