import { FlashList, type FlashListRef } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../../components/ui/IconButton';
import type { TodoDay } from '../../../database/repositories/todoItems';
import { useDateTimePicker } from '../../../hooks/useDateTimePicker';
import { createStyles } from '../../../theme/createStyles';
import type { DateRange, IsoDate } from '../../../utils/dates';
import { isLongTrip, listStripDates } from '../utils/todoDays';
import { DayTab } from './DayTab';

// The number of days that stay visible before the selected one.
const LEADING_TAB_COUNT = 2;

interface DayStripProps {
  trip: DateRange;
  days: readonly TodoDay[];
  today: IsoDate;
  selectedDate: IsoDate;
  onSelect(date: IsoDate): void;
}

export function DayStrip({ trip, days, today, selectedDate, onSelect }: DayStripProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<IsoDate>>(null);
  const dates = listStripDates(trip, days, today, selectedDate);
  const openCounts = new Map(days.map(day => [day.date, day.openCount]));
  const scrollIndex = Math.max(0, dates.indexOf(selectedDate) - LEADING_TAB_COUNT);
  const [initialScrollIndex] = useState(scrollIndex);
  const previousDateRef = useRef(selectedDate);
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: 'Go to date',
    value: selectedDate,
    onConfirm: onSelect,
  });

  useEffect(() => {
    if (selectedDate !== previousDateRef.current) {
      previousDateRef.current = selectedDate;
      listRef.current?.scrollToIndex({ index: scrollIndex, animated: !isMotionReduced });
    }
  }, [isMotionReduced, scrollIndex, selectedDate]);

  return (
    <View style={styles.strip}>
      <View role="tablist" aria-label="Days" style={styles.tabs}>
        <FlashList
          ref={listRef}
          horizontal
          data={dates}
          keyExtractor={date => date}
          initialScrollIndex={initialScrollIndex}
          showsHorizontalScrollIndicator={false}
          renderItem={({ item }) => (
            <DayTab
              trip={trip}
              date={item}
              today={today}
              openCount={openCounts.get(item) ?? 0}
              isSelected={item === selectedDate}
              onSelect={onSelect}
            />
          )}
        />
      </View>
      {isLongTrip(trip) && (
        <View style={styles.calendar}>
          <IconButton icon={CalendarDays} label="Go to date" color="label" onPress={openPicker} />
        </View>
      )}
      {picker}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flex: 1 },
  calendar: {
    alignSelf: 'center',
    paddingHorizontal: 6,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
