import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import { DEFAULT_ALERT_TIME } from '../../../database/schema/todoItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/tokens';
import type { DateRange } from '../../../utils/dates';
import { formatTripDay } from '../../../utils/formatTripDay';

interface TodoDetailsSheetProps {
  trip: DateRange;
  todo: TodoWithWaypoint;
  onDelete(): void;
  onClose(): void;
}

/** Shows a to-do of a read-only trip. */
export function TodoDetailsSheet({
  trip,
  todo,
  onDelete,
  onClose,
}: TodoDetailsSheetProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { dayDate, time } = todo;
  const details = [
    {
      icon: Calendar,
      label: 'Day',
      value: `${formatDate(dayDate, 'medium')} · ${formatTripDay(trip, dayDate)}`,
    },
    { icon: Clock, label: 'Time', value: time === null ? 'Any time' : formatTime(time) },
    { icon: MapPin, label: 'Waypoint', value: todo.waypointName ?? 'None' },
    {
      icon: Bell,
      label: 'Alert',
      value: todo.alertEnabled ? `At ${formatTime(time ?? DEFAULT_ALERT_TIME)}` : 'Off',
    },
    { icon: CircleCheck, label: 'Status', value: todo.status === 'done' ? 'Done' : 'Open' },
  ];

  return (
    <Sheet title="Read-only to-do" onClose={onClose}>
      <Card variant="filled" style={styles.card}>
        <Text variant="subheading">{todo.title}</Text>
        {details.map(({ icon, label, value }) => (
          <View key={label} accessible style={styles.detail}>
            <Icon icon={icon} color="muted" size={18} />
            <Text color="muted">{label}</Text>
            <Text variant="bodyStrong" align="right" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
      <Button variant="danger" icon={Trash} label="Delete to-do" onPress={onDelete} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
});
