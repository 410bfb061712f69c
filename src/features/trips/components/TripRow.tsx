import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, radii, spacing, type ColorName } from '../../../theme/tokens';
import { countDaysBetween, getDayNumber, type DateRange, type IsoDate } from '../../../utils/dates';
import type { Formatters } from '../../../utils/formatters';
import { SwipeableTrip, type TripItemProps } from './SwipeableTrip';
import { TripCover } from './TripCover';

function formatCountdown(
  trip: DateRange,
  today: IsoDate,
  { formatDate, formatNumber }: Formatters,
): { value: string; caption: string } {
  if (trip.endDate < today) {
    return { value: formatDate(trip.startDate, 'month'), caption: trip.startDate.slice(0, 4) };
  }
  if (trip.startDate <= today) {
    return { value: 'Now', caption: `day ${getDayNumber(trip, today)}` };
  }
  const dayCount = countDaysBetween(today, trip.startDate);
  return { value: formatNumber(dayCount), caption: dayCount === 1 ? 'day' : 'days' };
}

interface TripDetailProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  text: string;
}

function TripDetail({ icon, iconColor = 'muted', text }: TripDetailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.detail}>
      <Icon icon={icon} color={iconColor} size={14} />
      <Text variant="caption" color="label" numberOfLines={1} style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

export const TripRow = memo(function TripRow(props: TripItemProps): ReactNode {
  const { trip, today } = props;
  const styles = useStyles();
  const formatters = useFormatters();
  const hasLargeText = useHasLargeText();
  const countdown = formatCountdown(trip, today, formatters);

  return (
    <SwipeableTrip {...props} contentStyle={styles.content}>
      <View style={styles.row}>
        <View style={styles.countdown}>
          <Text
            variant="heading"
            color={trip.endDate < today ? 'label' : 'primary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {countdown.value}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {countdown.caption}
          </Text>
        </View>
        <View style={styles.text}>
          <Text variant="subheading" numberOfLines={2}>
            {trip.name}
          </Text>
          <Text variant="caption" color="muted">
            {formatters.formatDateRange(trip, today)}
          </Text>
          <View style={styles.counts}>
            <TripDetail
              icon={Backpack}
              text={`${formatters.formatNumber(trip.unpackedGearCount)} gear left`}
            />
            <TripDetail
              icon={ListChecks}
              text={`${formatters.formatCount(trip.openTodoCount, 'to-do')} left`}
            />
          </View>
          {trip.nextWaypointName !== null && (
            <TripDetail icon={MapPin} iconColor="primary" text={trip.nextWaypointName} />
          )}
        </View>
        {!hasLargeText && <TripCover trip={trip} style={styles.cover} />}
      </View>
    </SwipeableTrip>
  );
});

const useStyles = createStyles(({ colors }) => ({
  content: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  countdown: {
    alignSelf: 'stretch',
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1, gap: 3 },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: 3,
    marginTop: spacing.xxs,
  },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  detailText: { flexShrink: 1 },
  cover: { width: 80, height: 80, borderRadius: radii.md, backgroundColor: colors.raised },
}));
