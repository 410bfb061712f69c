import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../theme/createStyles';
import { radii } from '../../../theme/tokens';

/** A row's position relative to the first open to-do. Only today has a `next` row. */
export type TimelineProgress = 'passed' | 'next' | 'upcoming';

export interface TimelineRailProps {
  progress: TimelineProgress;
  isDone: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One row's dot, and the halves of the lines that join it to its neighbors. */
export function TimelineRail({ progress, isDone, isFirst, isLast }: TimelineRailProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View
        style={[
          styles.line,
          progress !== 'upcoming' && styles.passedLine,
          isFirst && styles.hidden,
        ]}
      />
      <View style={[styles.dot, isDone && styles.doneDot, progress === 'next' && styles.nextDot]} />
      <View
        style={[styles.line, progress === 'passed' && styles.passedLine, isLast && styles.hidden]}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  rail: { width: 32, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  passedLine: { backgroundColor: colors.primary },
  hidden: { opacity: 0 },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.controlOutline,
  },
  doneDot: { borderColor: colors.primary, backgroundColor: colors.primary },
  nextDot: { width: 16, height: 16, borderWidth: 4, borderColor: colors.primary },
}));
