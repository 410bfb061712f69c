import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../../components/modals/Sheet';
import { SheetList } from '../../../components/modals/SheetList';
import { Checkbox } from '../../../components/ui/Checkbox';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import type { Trip } from '../../../database/schema/trips';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';
import { formatTripDay } from '../../../utils/formatTripDay';
import { useOverdueTodos } from '../hooks/useTodoQueries';

interface RowActionProps {
  trip: Trip;
  isReadOnly: boolean;
  onComplete(todo: TodoWithWaypoint): void;
  onOpen(todo: TodoWithWaypoint): void;
}

const OverdueTodoRow = memo(function OverdueTodoRow({
  todo,
  trip,
  isReadOnly,
  onComplete,
  onOpen,
}: RowActionProps & { todo: TodoWithWaypoint }): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const dayText = `${formatDate(todo.dayDate, 'medium')} · ${formatTripDay(trip, todo.dayDate)}`;

  return (
    <View style={styles.row}>
      <Checkbox
        label={todo.title}
        isChecked={false}
        isDisabled={isReadOnly}
        onChange={() => onComplete(todo)}
      />
      <Touchable
        aria-label={`${todo.title}, ${dayText}`}
        onPress={() => onOpen(todo)}
        style={styles.button}
      >
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {todo.title}
          </Text>
          <Text variant="caption" color="warning">
            {dayText}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Touchable>
    </View>
  );
});

/** Lists the open to-dos of the days before today. */
export function OverdueTodosSheet({
  onClose,
  ...rowProps
}: RowActionProps & { onClose(): void }): ReactNode {
  const todos = useOverdueTodos(rowProps.trip.id);
  return (
    <Sheet title="Open from earlier days" layout="list" onClose={onClose}>
      <SheetList
        data={todos}
        keyExtractor={todo => todo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <OverdueTodoRow todo={item} {...rowProps} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconTile icon={CircleCheck} tone="success" size={64} />}
            title="All caught up"
            message="Nothing is left from earlier days."
          />
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: 6,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
}));
