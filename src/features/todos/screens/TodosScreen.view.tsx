import { FlashList } from '@shopify/flash-list';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FloatingAddButton } from '../../../components/ui/FloatingAddButton';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import type { TodoDay, TodoWithWaypoint } from '../../../database/repositories/todoItems';
import type { TodoItem } from '../../../database/schema/todoItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { isWithinRange, type IsoDate } from '../../../utils/dates';
import { TripHeader, type TripHeaderProps } from '../../trips/components/TripHeader';
import { DayStrip } from '../components/DayStrip';
import type { TimelineProgress } from '../components/TimelineRail';
import { TodoRow } from '../components/TodoRow';
import { countOverdueTodos, getInitialDate } from '../utils/todoDays';
import { styles } from './TodosScreen.styles';

interface TodosScreenViewProps {
  header: TripHeaderProps;
  days: readonly TodoDay[];
  selectedDate: IsoDate;
  /** The to-dos of `selectedDate`, in order. */
  todos: readonly TodoWithWaypoint[];
  permissionBanner?: ReactNode;
  onSelectDate(date: IsoDate): void;
  onAddTodo(): void;
  onOpenTodo(todo: TodoWithWaypoint): void;
  onChangeTodo(todo: TodoItem, changes: Partial<TodoItem>): void;
  onReviewOverdue(): void;
}

/** `nextIndex` is -1 when every to-do is done. */
function getProgress(index: number, nextIndex: number, isToday: boolean): TimelineProgress {
  if (nextIndex === -1 || (isToday && index < nextIndex)) {
    return 'passed';
  }
  return isToday && index === nextIndex ? 'next' : 'upcoming';
}

function DayHeader({
  header: { trip, today },
  days,
  selectedDate,
  todos,
  permissionBanner,
  onSelectDate,
  onReviewOverdue,
}: TodosScreenViewProps): ReactNode {
  const { formatCount, formatDate, formatNumber } = useFormatters();
  const hasLargeText = useHasLargeText();
  const doneCount = todos.filter(todo => todo.status === 'done').length;
  const overdueCount = countOverdueTodos(days, today);
  const isInitialDate = selectedDate === getInitialDate(trip, days, today);

  return (
    <View style={styles.header}>
      {permissionBanner}
      {isInitialDate && overdueCount > 0 && (
        <Banner
          tone="neutral"
          icon={ClockAlert}
          message={`${formatCount(overdueCount, 'to-do')} open from earlier days`}
          action={{ label: 'Review', onPress: onReviewOverdue }}
        />
      )}
      <View style={styles.titleRow}>
        <Text
          role="heading"
          variant="heading"
          style={[styles.title, hasLargeText && styles.fullWidthTitle]}
        >
          {formatDate(selectedDate, 'long')}
        </Text>
        {selectedDate !== today && isWithinRange(trip, today) && (
          <Button
            variant="link"
            size="small"
            label="Today"
            accessibilityLabel="Go to today"
            onPress={() => onSelectDate(today)}
            style={styles.todayButton}
          />
        )}
        {todos.length > 0 && (
          <Badge
            label={`${formatNumber(doneCount)} of ${formatNumber(todos.length)} done`}
            tone={doneCount === todos.length ? 'success' : 'primary'}
          />
        )}
      </View>
    </View>
  );
}

function EmptyDay({ header: { isReadOnly }, days, onAddTodo }: TodosScreenViewProps): ReactNode {
  const isFirstUse = days.length === 0 && !isReadOnly;
  return (
    <EmptyState
      illustration={<IconTile icon={isFirstUse ? ListChecks : Sunrise} size={64} />}
      title={isFirstUse ? 'Plan your days' : 'Nothing planned'}
      message={
        isFirstUse
          ? 'Permits, resupplies, early starts. Add what needs doing and get an alert, even without signal.'
          : 'This day has no to-dos.'
      }
      style={styles.empty}
    >
      {!isReadOnly && <Button icon={Plus} label="Add to-do" onPress={onAddTodo} />}
    </EmptyState>
  );
}

export function TodosScreenView(props: TodosScreenViewProps): ReactNode {
  const { header, days, selectedDate, todos } = props;
  const { trip, today, isReadOnly } = header;
  const nextIndex = todos.findIndex(todo => todo.status === 'open');

  return (
    <Screen edges={['top']}>
      <TripHeader {...header} />
      <DayStrip
        trip={trip}
        days={days}
        today={today}
        selectedDate={selectedDate}
        onSelect={props.onSelectDate}
      />
      <FlashList
        key={selectedDate}
        data={todos}
        keyExtractor={todo => todo.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={<DayHeader {...props} />}
        ListEmptyComponent={<EmptyDay {...props} />}
        renderItem={({ item, index }) => (
          <TodoRow
            todo={item}
            progress={getProgress(index, nextIndex, selectedDate === today)}
            isFirst={index === 0}
            isLast={index === todos.length - 1}
            isReadOnly={isReadOnly}
            onChange={props.onChangeTodo}
            onOpen={props.onOpenTodo}
          />
        )}
      />
      {!isReadOnly && todos.length > 0 && (
        <FloatingAddButton label="Add to-do" onPress={props.onAddTodo} />
      )}
    </Screen>
  );
}
