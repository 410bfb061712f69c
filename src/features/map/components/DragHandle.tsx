import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '../../../components/ui/Icon';
import { sizes } from '../../../theme/tokens';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** Less than the distance at which the list starts to scroll. */
const DRAG_START_DISTANCE = 2;

interface DragHandleProps {
  label: string;
  /** Moves the row once this handle has started the drag. */
  listGesture: PanGesture;
  /** Called by the screen reader's actions. */
  onMoveBy(offset: 1 | -1): void;
}

export function DragHandle({ label, listGesture, onMoveBy }: DragHandleProps): ReactNode {
  const startDrag = useReorderableDrag();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_START_DISTANCE)
        .simultaneousWithExternalGesture(listGesture)
        .onStart(startDrag),
    [listGesture, startDrag],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={event =>
          onMoveBy(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="controlOutline" size={18} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
