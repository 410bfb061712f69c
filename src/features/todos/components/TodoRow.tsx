import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { TodoWithWaypoint } from '../../../database/repositories/todoItems';
import type { TodoItem } from '../../../database/schema/todoItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { fonts, radii, sizes, spacing } from '../../../theme/tokens';
import { TimeColumn } from './TimeColumn';
import { TimelineRail, type TimelineRailProps } from './TimelineRail';

interface TodoRowProps extends Omit<TimelineRailProps, 'isDone'> {
  todo: TodoWithWaypoint;
  isReadOnly: boolean;
  onChange(todo: TodoItem, changes: Partial<TodoItem>): void;
  onOpen(todo: TodoWithWaypoint): void;
}

export const TodoRow = memo(function TodoRow({
  todo,
  isReadOnly,
  onChange,
  onOpen,
  ...railProps
}: TodoRowProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const hasLargeText = useHasLargeText();
  const { title, time, waypointName, alertEnabled } = todo;
  const isDone = todo.status === 'done';
  const isNext = railProps.progress === 'next';
  const textColor = isDone ? 'muted' : 'text';
  const timeColor = isNext ? 'primary' : textColor;
  const timeText = time === null ? 'Any time' : formatTime(time);

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <>
          <TimeColumn text={timeText} hasTime={time !== null} color={timeColor} />
          <TimelineRail {...railProps} isDone={isDone} />
        </>
      )}
      <View style={[styles.card, isNext && styles.nextCard]}>
        <Checkbox
          label={title}
          isChecked={isDone}
          isDisabled={isReadOnly}
          onChange={isChecked => onChange(todo, { status: isChecked ? 'done' : 'open' })}
        />
        <Touchable
          aria-label={[title, timeText, waypointName].filter(Boolean).join(', ')}
          onPress={() => onOpen(todo)}
          style={[styles.text, isDone && styles.doneText]}
        >
          {hasLargeText && (
            <Text variant="captionStrong" color={timeColor}>
              {timeText}
            </Text>
          )}
          <Text
            variant="bodyStrong"
            color={textColor}
            numberOfLines={4}
            style={isDone && styles.doneTitle}
          >
            {title}
          </Text>
          {waypointName !== null && (
            <View style={styles.waypoint}>
              <Icon icon={MapPin} color={isDone ? 'muted' : 'primary'} size={13} />
              <Text
                variant="caption"
                color={isDone ? 'muted' : 'label'}
                numberOfLines={1}
                style={styles.waypointName}
              >
                {waypointName}
              </Text>
            </View>
          )}
        </Touchable>
        {!isDone && (
          <Touchable
            role="switch"
            aria-label={`Alert for ${title}`}
            aria-checked={alertEnabled}
            disabled={isReadOnly}
            onPress={() => onChange(todo, { alertEnabled: !alertEnabled })}
            style={styles.alertSwitch}
          >
            <Icon
              icon={alertEnabled ? BellRing : BellOff}
              color={alertEnabled ? 'primary' : 'muted'}
            />
          </Touchable>
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingHorizontal: spacing.lg },
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.surface,
  },
  nextCard: { borderColor: colors.borderSelected, backgroundColor: colors.primaryTint },
  text: {
    flex: 1,
    minHeight: 64,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
  // Takes the place of the alert switch, so that a tick does not wrap the title differently.
  doneText: { paddingRight: sizes.touchTarget },
  doneTitle: { fontFamily: fonts.medium, textDecorationLine: 'line-through' },
  waypoint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  waypointName: { flex: 1 },
  alertSwitch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
