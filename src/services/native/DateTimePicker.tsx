import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerDialog } from '../../components/modals/PickerDialog';
import { useTheme } from '../../theme/ThemeContext';
import { convertToIsoDate, convertToIsoTime, convertToUtcDate } from '../../utils/dates';
import type { DateTimePickerProps } from '../dateTimePicker';

// The pickers run in UTC, so that neither the device's zone nor daylight saving shifts a value.
const TIME_ZONE = 'UTC';

type Mode = DateTimePickerProps['mode'];

function parseValue(mode: Mode, value: string): Date {
  return mode === 'date' ? convertToUtcDate(value, '12:00') : convertToUtcDate('2000-01-01', value);
}

function formatValue(mode: Mode, date: Date): string {
  return mode === 'date' ? convertToIsoDate(date) : convertToIsoTime(date);
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value),
      minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
      timeZoneName: TIME_ZONE,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date)),
      onDismiss: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parseValue(mode, value));

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(formatValue(mode, selectedDate))}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate ? convertToUtcDate(minimumDate) : undefined}
        timeZoneName={TIME_ZONE}
        accentColor={colors.primaryFill}
        themeVariant={colorScheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerDialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
