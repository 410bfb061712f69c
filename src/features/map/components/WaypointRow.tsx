import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { useTheme } from '../../../theme/ThemeContext';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '../../../theme/tokens';
import type { VisitedChange, WaypointEdit } from '../hooks/useWaypointMutations';
import { DragHandle } from './DragHandle';

export interface WaypointRowCallbacks {
  onOpen(waypoint: Waypoint): void;
  onNavigate(waypoint: Waypoint): void;
  onSetVisited(change: VisitedChange): void;
  /** Receives the waypoint with its new `order`. */
  onMove(edit: WaypointEdit): void;
}

interface WaypointRowProps extends WaypointRowCallbacks {
  waypoint: Waypoint;
  detail: string;
  isNext: boolean;
  isReadOnly: boolean;
  /** The list's pan gesture, or null while the list cannot be reordered. */
  listGesture: PanGesture | null;
}

function getBadgeColors(
  isVisited: boolean,
  isNext: boolean,
): { foreground: ColorName; background: ColorName } {
  if (isNext) {
    return { foreground: 'onPrimary', background: 'primaryFill' };
  }
  return isVisited
    ? { foreground: 'label', background: 'raised' }
    : { foreground: 'primary', background: 'primaryTintStrong' };
}

export const WaypointRow = memo(function WaypointRow({
  waypoint,
  detail,
  isNext,
  isReadOnly,
  listGesture,
  onOpen,
  onNavigate,
  onSetVisited,
  onMove,
}: WaypointRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { id, name, note, order, visited } = waypoint;
  const badgeColors = getBadgeColors(visited, isNext);

  const summary = (
    <Touchable
      aria-label={`Waypoint ${order}, ${name}, ${detail}${isReadOnly ? ', read-only' : ''}`}
      onPress={() => onOpen(waypoint)}
      style={[styles.summary, hasLargeText ? styles.stackedSummary : styles.fill]}
    >
      <View style={[styles.badge, { backgroundColor: colors[badgeColors.background] }]}>
        <Text
          variant="captionStrong"
          color={badgeColors.foreground}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {order}
        </Text>
      </View>
      <View style={styles.fill}>
        <Text
          variant="bodyStrong"
          color={visited ? 'muted' : 'text'}
          numberOfLines={hasLargeText ? 3 : 2}
        >
          {name}
        </Text>
        <Text variant="caption" color={isNext ? 'label' : 'muted'}>
          {detail}
        </Text>
        {note !== '' && (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );

  // Under large text the name takes the whole width, above the controls.
  return (
    <View style={[styles.card, isNext && styles.nextCard]}>
      {hasLargeText && summary}
      <View style={styles.row}>
        <Checkbox
          label={`${name} visited`}
          isChecked={visited}
          onChange={isChecked => onSetVisited({ id, visited: isChecked })}
        />
        {hasLargeText ? <View style={styles.fill} /> : summary}
        <IconButton
          icon={Navigation}
          label={`Navigate to ${name}`}
          color={visited ? 'muted' : 'primary'}
          iconSize={18}
          onPress={() => onNavigate(waypoint)}
        />
        {isReadOnly && (
          <View style={styles.lock}>
            <Icon icon={Lock} color="muted" size={16} />
          </View>
        )}
        {!isReadOnly && listGesture && (
          <DragHandle
            label={`Reorder ${name}`}
            listGesture={listGesture}
            onMoveBy={offset => onMove({ ...waypoint, order: order + offset })}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginBottom: 6,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  nextCard: { borderColor: colors.borderSelected, backgroundColor: colors.primaryTint },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 7,
  },
  stackedSummary: { paddingHorizontal: 10, paddingBottom: 0 },
  badge: {
    minWidth: spacing.xl,
    minHeight: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  fill: { flex: 1 },
  lock: { width: sizes.touchTarget, alignItems: 'center' },
}));
