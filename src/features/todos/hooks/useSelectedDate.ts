import { useState } from 'react';
import type { TodoDay } from '../../../database/repositories/todoItems';
import { useToday } from '../../../hooks/useClock';
import type { DateRange, IsoDate } from '../../../utils/dates';
import { getInitialDate } from '../utils/todoDays';

/** Returns the selected day and its setter. A new day resets it, as if the tab had just opened. */
export function useSelectedDate(
  trip: DateRange,
  days: readonly TodoDay[],
): [IsoDate, (date: IsoDate) => void] {
  const today = useToday();
  const [previousToday, setPreviousToday] = useState(today);
  const [selectedDate, setSelectedDate] = useState(() => getInitialDate(trip, days, today));

  if (today !== previousToday) {
    setPreviousToday(today);
    setSelectedDate(getInitialDate(trip, days, today));
  }
  return [selectedDate, setSelectedDate];
}
