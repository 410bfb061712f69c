import CheckCheck from 'lucide-react-native/icons/check-check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Text } from '../../../components/ui/Text';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import type { MeasuredRoute } from '../route/utils/measureRoute';
import { formatCoordinates } from '../utils/coordinates';
import { findNextWaypoint, formatLeg, getLeg } from '../utils/legs';

export interface WaypointDetailCallbacks {
  onEdit(waypoint: Waypoint): void;
  onMarkVisitedThrough(waypointId: string): void;
  onAddReturnVisit(waypoint: Waypoint): void;
  onCopyCoordinates(waypoint: Waypoint): void;
  onDelete(waypointId: string): void;
}

interface WaypointDetailsProps extends WaypointDetailCallbacks {
  waypoint: Waypoint;
  waypoints: readonly Waypoint[];
  route: MeasuredRoute | null;
  /** Says why the waypoint is read-only; null when it is editable. */
  readOnlyBanner: ReactNode;
}

export function WaypointDetails({
  waypoint,
  waypoints,
  route,
  readOnlyBanner,
  onEdit,
  onMarkVisitedThrough,
  onAddReturnVisit,
  onCopyCoordinates,
  onDelete,
}: WaypointDetailsProps): ReactNode {
  const formatters = useFormatters();
  const leg = getLeg(waypoint, waypoints, route);
  const hasNote = waypoint.note !== '';
  const isReadOnly = readOnlyBanner !== null;
  const nextOrder = findNextWaypoint(waypoints)?.order ?? Infinity;

  return (
    <View style={styles.details}>
      {readOnlyBanner}
      {(leg || hasNote) && (
        <Card variant="filled" style={styles.card}>
          {leg && (
            <View>
              <Text variant="caption" color="muted" numberOfLines={2}>
                From {leg.startName}, heading {leg.direction}
              </Text>
              <Text variant="bodyStrong">{formatLeg(leg, formatters)}</Text>
            </View>
          )}
          {hasNote && (
            <Text selectable variant="detail" color="label">
              {waypoint.note}
            </Text>
          )}
        </Card>
      )}
      <View>
        <ListRow
          icon={Pencil}
          label="Edit waypoint"
          description="Name, note and position in the route"
          isDisabled={isReadOnly}
          onPress={() => onEdit(waypoint)}
        />
        {waypoint.order >= nextOrder && (
          <ListRow
            icon={CheckCheck}
            label="Mark all up to here"
            description="This waypoint and all before it become visited"
            trailing={null}
            onPress={() => onMarkVisitedThrough(waypoint.id)}
          />
        )}
        <ListRow
          icon={Repeat}
          label="Add as return visit"
          description="Come back here at the end of the route"
          trailing={null}
          isDisabled={isReadOnly}
          onPress={() => onAddReturnVisit(waypoint)}
        />
        <ListRow
          icon={Copy}
          label="Copy coordinates"
          description={formatCoordinates(waypoint)}
          trailing={null}
          onPress={() => onCopyCoordinates(waypoint)}
        />
        <ListRow
          isDestructive
          icon={Trash}
          label="Delete waypoint"
          trailing={null}
          onPress={() => onDelete(waypoint.id)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, paddingTop: spacing.md },
  card: { gap: spacing.sm, paddingVertical: spacing.md },
});
