import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { TripSummary } from '../../../database/repositories/tripSummaries';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import type { IsoDate } from '../../../utils/dates';
import { formatTripStatus } from '../utils/tripSchedule';

export interface TripItemProps {
  trip: TripSummary;
  today: IsoDate;
  onOpen(trip: TripSummary): void;
  onDelete(trip: TripSummary): void;
}

interface SwipeableTripProps extends TripItemProps {
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the trip on a tap. Deletes it by a swipe, or by the screen reader's action. */
export function SwipeableTrip({
  trip,
  today,
  onOpen,
  onDelete,
  style,
  contentStyle,
  children,
}: SwipeableTripProps): ReactNode {
  const styles = useStyles();
  const { formatCount, formatDateRange } = useFormatters();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const descriptions = [
    trip.name,
    formatTripStatus(trip, today),
    formatDateRange(trip, today),
    `${trip.unpackedGearCount} gear left`,
    `${formatCount(trip.openTodoCount, 'to-do')} left`,
    trip.nextWaypointName && `next waypoint ${trip.nextWaypointName}`,
  ];

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete(trip);
  }

  function handlePress(): void {
    if (!isSwipedRef.current) {
      onOpen(trip);
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={style}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      renderRightActions={() => (
        <Touchable
          aria-label={`Delete ${trip.name}`}
          onPress={handleDelete}
          style={styles.deleteButton}
        >
          <Icon icon={Trash} color="onPrimary" />
          <Text
            variant="captionStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            Delete
          </Text>
        </Touchable>
      )}
    >
      <Touchable
        aria-label={descriptions.filter(Boolean).join(', ')}
        accessibilityActions={[{ name: 'delete', label: 'Delete trip' }]}
        onAccessibilityAction={handleDelete}
        onPress={handlePress}
        style={contentStyle}
        pressedStyle={styles.pressed}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  deleteButton: {
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.dangerFill,
  },
  pressed: { backgroundColor: colors.raised },
}));
