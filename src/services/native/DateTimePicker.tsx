import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { PickerDialog } from '../../components/modals/PickerDialog';
import { useTheme } from '../../theme/ThemeContext';
import type { IsoDate } from '../../utils/dates';
import { getTimestamp, getWallClockTime } from '../../utils/timeZones';
import type { DateTimePickerProps } from '../dateTimePicker';
import { useServices } from '../ServicesContext';

type Mode = DateTimePickerProps['mode'];

/**
 * Android reads a minimum date in the device's zone, whatever zone the picker has. A time is picked
 * in UTC, where daylight saving skips none.
 */
function usePickerTimeZone(mode: Mode): string {
  const { clock } = useServices();
  return mode === 'date' ? clock.getTimeZone() : 'UTC';
}

function parseValue(mode: Mode, value: string, timeZone: string): Date {
  const wallClockTime =
    mode === 'date' ? { date: value, time: '12:00' } : { date: '2000-01-01', time: value };
  return new Date(getTimestamp(wallClockTime, timeZone));
}

function parseMinimumDate(date: IsoDate | undefined, timeZone: string): Date | undefined {
  return date ? new Date(getTimestamp({ date, time: '00:00' }, timeZone)) : undefined;
}

function formatValue(mode: Mode, date: Date, timeZone: string): string {
  return getWallClockTime(date.getTime(), timeZone)[mode];
}

function AndroidPicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const timeZone = usePickerTimeZone(mode);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(mode, value, timeZone),
      minimumDate: parseMinimumDate(minimumDate, timeZone),
      timeZoneName: timeZone,
      onValueChange: (_event, date) => onConfirm(formatValue(mode, date, timeZone)),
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
  const timeZone = usePickerTimeZone(mode);
  const [selectedDate, setSelectedDate] = useState(() => parseValue(mode, value, timeZone));

  return (
    <PickerDialog
      title={title}
      onConfirm={() => onConfirm(formatValue(mode, selectedDate, timeZone))}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={parseMinimumDate(minimumDate, timeZone)}
        timeZoneName={timeZone}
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
