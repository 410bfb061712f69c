import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '../../../../components/ui/Text';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useTheme } from '../../../../theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, spacing } from '../../../../theme/tokens';
import { buildProfileChart } from '../utils/profileChart';
import type { PlanePoint } from '../utils/projection';
import type { RouteProgress } from '../utils/routeProgress';
import type { Trail } from '../utils/trail';

const HEIGHT = 88;
const INSET = 8;
const MARKER_RADIUS = 3.5;
/** At most one marker is drawn in each column of this width. */
const MARKER_COLUMN_WIDTH = 14;

interface ProfileMarker {
  positionMeters: number;
  isVisited: boolean;
}

interface ElevationChartProps {
  trail: Trail;
  markers: readonly ProfileMarker[];
  progress: RouteProgress | null;
}

function ProfileArea({ points, color }: { points: PlanePoint[]; color: string }): ReactNode {
  const line = `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  return (
    <>
      <Path d={`${line}V${HEIGHT}H${points[0]?.x}Z`} fill={color} fillOpacity={0.14} />
      <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
    </>
  );
}

export function ElevationChart({ trail, markers, progress }: ElevationChartProps): ReactNode {
  const { colors } = useTheme();
  const { formatElevation } = useFormatters();
  const [width, setWidth] = useState(0);
  const chart = useMemo(
    () =>
      buildProfileChart(trail, {
        left: INSET,
        right: width - INSET,
        top: INSET,
        bottom: HEIGHT - INSET,
      }),
    [trail, width],
  );
  const metersPerColumn = (trail.lengthMeters / width) * MARKER_COLUMN_WIDTH;
  const markersByColumn = new Map(
    markers.map(marker => [Math.round(marker.positionMeters / metersPerColumn), marker]),
  );
  const current = progress && chart.getPoint(progress.currentMeters);
  const axisLabels = [chart.minElevationMeters, chart.maxElevationMeters].map(formatElevation);

  return (
    <View
      accessible
      role="img"
      aria-label={`Elevation profile, ${axisLabels.join(' to ')}`}
      style={styles.chart}
    >
      <View style={styles.axis}>
        {axisLabels.map(label => (
          <Text
            key={label}
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {[INSET, HEIGHT / 2, HEIGHT - INSET].map(y => (
              <Line key={y} x1={INSET} x2={width - INSET} y1={y} y2={y} stroke={colors.border} />
            ))}
            <ProfileArea
              points={chart.listPoints(0, trail.lengthMeters)}
              color={current ? colors.controlOutline : colors.primary}
            />
            {progress?.walkedRanges.map(range => (
              <ProfileArea
                key={range.join()}
                points={chart.listPoints(...range)}
                color={colors.primary}
              />
            ))}
            {Array.from(markersByColumn, ([column, { positionMeters, isVisited }]) => {
              const { x, y } = chart.getPoint(positionMeters);
              return (
                <Circle
                  key={column}
                  cx={x}
                  cy={y}
                  r={MARKER_RADIUS}
                  fill={isVisited ? colors.primary : colors.card}
                  stroke={colors.primary}
                  strokeWidth={1.5}
                />
              );
            })}
            {current && (
              <Circle
                cx={current.x}
                cy={current.y}
                r={2 * MARKER_RADIUS}
                fill={colors.primary}
                stroke={colors.card}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xxs, marginRight: -INSET },
  axis: { flexDirection: 'column-reverse', justifyContent: 'space-between' },
  plot: { flex: 1, height: HEIGHT },
});
