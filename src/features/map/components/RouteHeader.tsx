import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../theme/tokens';
import type { MeasuredRoute } from '../route/utils/measureRoute';
import { findNextWaypoint, formatLegHeading, getLeg } from '../utils/legs';
import { CollapsibleButton } from './CollapsibleButton';

/** The longest name that fits beside the button in large type. */
const MAX_LARGE_TITLE_LENGTH = 16;

interface RouteHeaderProps {
  waypoints: readonly Waypoint[];
  route: MeasuredRoute | null;
  onNavigate(waypoint: Waypoint): void;
}

/** The next waypoint with its Navigate button, or why there is none. */
export function RouteHeader({ waypoints, route, onNavigate }: RouteHeaderProps): ReactNode {
  const formatters = useFormatters();
  const nextWaypoint = findNextWaypoint(waypoints);

  function getTexts(): { caption: string; title: string; detail: string } {
    const count = formatters.formatNumber(waypoints.length);
    if (waypoints.length === 0) {
      return {
        caption: 'No waypoints yet',
        title: 'Plan your route',
        detail: 'Search for a place, or press and hold the map.',
      };
    }
    if (!nextWaypoint) {
      return {
        caption: `${count} of ${count} visited`,
        title: 'Route complete',
        detail: 'You’ve reached every waypoint.',
      };
    }
    const leg = getLeg(nextWaypoint, waypoints, route);
    return {
      caption: `Next waypoint · ${formatters.formatNumber(nextWaypoint.order)} of ${count}`,
      title: nextWaypoint.name,
      detail: leg ? formatLegHeading(leg, formatters) : 'The start of your route',
    };
  }

  const { caption, title, detail } = getTexts();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          color="primary"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {caption}
        </Text>
        <Text
          role="heading"
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="detail" color="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {detail}
        </Text>
      </View>
      {nextWaypoint && (
        <CollapsibleButton
          label="Navigate"
          icon={Navigation}
          variant="primary"
          onPress={() => onNavigate(nextWaypoint)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
});
