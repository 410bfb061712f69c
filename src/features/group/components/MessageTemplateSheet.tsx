import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Trip } from '../../../database/schema/trips';
import { useToday } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import { useWaypoints } from '../../map/hooks/useWaypoints';
import { formatCheckIn, formatTripPlan } from '../utils/groupMessages';

const TEMPLATES = [
  { title: 'Check-in', icon: MapPinCheck, formatBody: formatCheckIn },
  { title: 'Trip plan', icon: Route, formatBody: formatTripPlan },
];

interface MessageTemplateSheetProps {
  trip: Trip;
  onSelect(body: string): void;
  onClose(): void;
}

export function MessageTemplateSheet({
  trip,
  onSelect,
  onClose,
}: MessageTemplateSheetProps): ReactNode {
  const waypoints = useWaypoints(trip.id);
  const today = useToday();
  const formatters = useFormatters();

  return (
    <Sheet title="Send an update" onClose={onClose}>
      <Text variant="detail" color="muted">
        Pick a message. You can edit it before you send it.
      </Text>
      {TEMPLATES.map(({ title, icon, formatBody }) => {
        const body = formatBody({ trip, waypoints, today, formatters });
        return (
          <Touchable
            key={title}
            aria-label={title}
            accessibilityHint={body}
            onPress={() => onSelect(body)}
          >
            <Card variant="filled" style={styles.card}>
              <View style={styles.titleRow}>
                <IconTile icon={icon} />
                <Text variant="subheading" style={styles.title}>
                  {title}
                </Text>
                <Icon icon={ChevronRight} color="muted" size={18} />
              </View>
              <Text variant="detail" color="label">
                {body}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
