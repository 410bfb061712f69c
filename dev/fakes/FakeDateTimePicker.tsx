import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { PickerDialog } from '../../src/components/modals/PickerDialog';
import { IconButton } from '../../src/components/ui/IconButton';
import { Text } from '../../src/components/ui/Text';
import { TextField } from '../../src/components/ui/TextField';
import { Touchable } from '../../src/components/ui/Touchable';
import { useFormatters } from '../../src/hooks/useFormatters';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { createStyles } from '../../src/theme/createStyles';
import { opacities, radii, spacing } from '../../src/theme/tokens';
import { addDays, convertToUtcDate, type IsoDate } from '../../src/utils/dates';

const INPUTS = {
  date: { label: 'YYYY-MM-DD', schema: z.iso.date() },
  time: { label: 'HH:MM', schema: z.iso.time({ precision: -1 }) },
};

interface MonthGridProps {
  selectedDate: IsoDate;
  minimumDate?: IsoDate;
  onSelect(date: IsoDate): void;
}

function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

function MonthGrid({ selectedDate, minimumDate = '', onSelect }: MonthGridProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const monthStart = getMonthStart(selectedDate);
  const gridStart = addDays(monthStart, -convertToUtcDate(monthStart).getUTCDay());
  const dates = Array.from({ length: 42 }, (_, index) => addDays(gridStart, index));

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onSelect(addDays(monthStart, -1))}
        />
        <Text variant="bodyStrong">
          {formatDate(monthStart, 'month')} {monthStart.slice(0, 4)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          onPress={() => onSelect(getMonthStart(addDays(monthStart, 31)))}
        />
      </View>
      {dates.slice(0, 7).map(date => (
        <Text key={date} variant="caption" color="muted" align="center" style={styles.column}>
          {formatDate(date, 'weekday')}
        </Text>
      ))}
      {dates.map(date => {
        const isDimmed = date < minimumDate || getMonthStart(date) !== monthStart;
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            aria-label={date}
            disabled={date < minimumDate}
            onPress={() => onSelect(date)}
            style={[
              styles.column,
              styles.day,
              isDimmed && styles.dimmed,
              isSelected && styles.selected,
            ]}
          >
            <Text color={isSelected ? 'onPrimary' : 'text'}>{formatDate(date, 'day')}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Takes a typed value or, for a date, a tap on a month grid. */
export function FakeDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const styles = useStyles();
  const [selectedValue, setSelectedValue] = useState(value);
  const { label, schema } = INPUTS[mode];

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(selectedValue)} onCancel={onCancel}>
      {mode === 'date' && (
        <MonthGrid
          selectedDate={selectedValue}
          minimumDate={minimumDate}
          onSelect={setSelectedValue}
        />
      )}
      <TextField
        label={label}
        placeholder={selectedValue}
        onChangeText={text => setSelectedValue(schema.safeParse(text).data ?? selectedValue)}
        style={styles.field}
      />
    </PickerDialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.sm },
  header: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  column: { width: '14.28%' },
  day: { height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  dimmed: { opacity: opacities.disabled },
  selected: { backgroundColor: colors.primaryFill },
  field: { alignSelf: 'stretch' },
}));
