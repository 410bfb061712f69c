import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, styles[variant], style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: spacing.lg, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border },
  outlined: { backgroundColor: colors.card },
  filled: { backgroundColor: colors.surface },
}));
