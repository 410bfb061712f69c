import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../../theme/tokens';
import { isWithinRange, type DateRange, type IsoDate } from '../../../utils/dates';
import type { Formatters } from '../../../utils/formatters';
import { formatTripDay } from '../../../utils/formatTripDay';
import { isLongTrip } from '../utils/todoDays';

interface DayTabProps {
  trip: DateRange;
  date: IsoDate;
  today: IsoDate;
  openCount: number;
  isSelected: boolean;
  onSelect(date: IsoDate): void;
}

function getLabels(
  trip: DateRange,
  date: IsoDate,
  { formatDate }: Formatters,
): { title: string; subtitle: string } {
  if (!isWithinRange(trip, date)) {
    return {
      title: formatDate(date, 'short'),
      subtitle: date < trip.startDate ? 'Before' : 'After',
    };
  }
  return {
    title: formatTripDay(trip, date),
    subtitle: isLongTrip(trip)
      ? formatDate(date, 'short')
      : `${formatDate(date, 'weekday')} ${formatDate(date, 'day')}`,
  };
}

export const DayTab = memo(function DayTab({
  trip,
  date,
  today,
  openCount,
  isSelected,
  onSelect,
}: DayTabProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const { title, subtitle } = getLabels(trip, date, formatters);
  const isPast = date < today;
  const unselectedColor = isPast ? 'muted' : 'text';
  const dateText = date === today ? 'Today' : formatters.formatDate(date, 'long');

  return (
    <Touchable
      role="tab"
      aria-label={`${formatTripDay(trip, date)}, ${dateText}, ${openCount} open`}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'primary' : unselectedColor}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      <Text
        variant={date === today ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primary' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {date === today ? 'Today' : subtitle}
      </Text>
      {openCount > 0 && !isSelected && <View style={[styles.dot, isPast && styles.overdueDot]} />}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tab: {
    minWidth: 68,
    minHeight: sizes.control,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: 10,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOutline,
  },
  overdueDot: { backgroundColor: colors.warning },
}));
