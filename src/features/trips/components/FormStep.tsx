import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../../components/ui/FieldError';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing } from '../../../theme/tokens';

const STEP_COUNT = 4;

export interface FormStepProps {
  stepNumber: number;
  label: string;
  icon: LucideIcon;
  isComplete: boolean;
  error: string | undefined;
  children: ReactNode;
}

/** One numbered row of the trip form. A line joins the numbers, which fill once answered. */
export function FormStep({
  stepNumber,
  label,
  icon,
  isComplete,
  error,
  children,
}: FormStepProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const isLast = stepNumber === STEP_COUNT;
  const lineStyle = isComplete ? styles.completeLine : styles.incompleteLine;

  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.lineAbove, stepNumber > 1 && lineStyle]} />
        <View style={[styles.number, isComplete && styles.completeNumber]}>
          <Text
            variant="captionStrong"
            color={isComplete ? 'onPrimary' : 'muted'}
            allowFontScaling={false}
          >
            {stepNumber}
          </Text>
        </View>
        <View style={[styles.lineBelow, !isLast && lineStyle]} />
      </View>
      <View style={[styles.body, !isLast && styles.divider]}>
        <View style={styles.field}>
          <Text aria-hidden variant="caption" color={error ? 'danger' : 'label'}>
            {label}
          </Text>
          {children}
          <FieldError message={error} />
        </View>
        {!hasLargeText && <IconTile icon={icon} tone={isComplete ? 'primary' : 'neutral'} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  lineAbove: { width: 2, height: 26 },
  lineBelow: { width: 2, flex: 1 },
  completeLine: { backgroundColor: colors.primaryFill },
  incompleteLine: { backgroundColor: colors.border },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  completeNumber: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
  body: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: 18 },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  field: { flex: 1, gap: spacing.xxs },
}));
