import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { IconButton } from '../../../components/ui/IconButton';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { radii, sizes } from '../../../theme/tokens';

interface CollapsibleButtonProps {
  label: string;
  icon: LucideIcon;
  variant: 'primary' | 'secondary';
  onPress(): void;
  /** Applies while the label is shown. */
  style?: StyleProp<ViewStyle>;
}

/** Shows only its icon under large text, so that the sheet's header leaves room for the list. */
export function CollapsibleButton({
  variant,
  style,
  ...buttonProps
}: CollapsibleButtonProps): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();

  if (!hasLargeText) {
    return <Button {...buttonProps} variant={variant} size="small" style={style} />;
  }
  return (
    <IconButton
      {...buttonProps}
      color={variant === 'primary' ? 'onPrimary' : 'text'}
      iconSize={26}
      style={[styles.button, styles[variant]]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { width: sizes.control, height: sizes.control, borderRadius: radii.md },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong },
}));
