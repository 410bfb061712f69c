import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CheckboxIndicator } from '../../../../components/ui/Checkbox';
import { Text } from '../../../../components/ui/Text';
import { Touchable } from '../../../../components/ui/Touchable';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { createStyles } from '../../../../theme/createStyles';
import { radii, spacing } from '../../../../theme/tokens';
import { formatCoordinates } from '../../utils/coordinates';
import type { ImportedWaypoint } from '../utils/newWaypoints';

interface ImportWaypointRowProps {
  waypoint: ImportedWaypoint;
  /** Null when the waypoint is off the track, and undefined without a track. */
  positionMeters: number | null | undefined;
  isSelected: boolean;
  onToggle(sourceId: string): void;
}

export const ImportWaypointRow = memo(function ImportWaypointRow({
  waypoint,
  positionMeters,
  isSelected,
  onToggle,
}: ImportWaypointRowProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatDistance, formatElevation } = useFormatters();
  const { name, elevationMeters, sourceId } = waypoint;

  function formatLocation(): string {
    if (positionMeters === undefined) {
      return formatCoordinates(waypoint);
    }
    return positionMeters === null
      ? 'Off the track'
      : `${formatDistance(positionMeters)} from the start`;
  }

  const location = formatLocation();
  const elevation = elevationMeters !== null && (
    <Text variant="detail" color="label">
      {formatElevation(elevationMeters)}
    </Text>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={`${name}, ${location}`}
      aria-checked={isSelected}
      onPress={() => onToggle(sourceId)}
      style={styles.row}
    >
      <CheckboxIndicator isChecked={isSelected} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isSelected ? 'text' : 'muted'} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color={positionMeters === null ? 'warning' : 'muted'}>
          {location}
        </Text>
        {hasLargeText && elevation}
      </View>
      {!hasLargeText && elevation}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));
