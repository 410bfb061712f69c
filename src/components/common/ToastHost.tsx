import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStyles } from '../../theme/createStyles';
import {
  durationsMs,
  MAX_COMPACT_FONT_SCALE,
  radii,
  shadows,
  sizes,
  spacing,
  type ColorName,
} from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { ToastOptions } from './toasts';

const ICONS: Record<ToastOptions['type'], { icon: LucideIcon; color: ColorName }> = {
  success: { icon: CircleCheck, color: 'success' },
  info: { icon: Info, color: 'primary' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'danger' },
};

export function ToastCard({ type, message, action }: ToastOptions): ReactNode {
  const styles = useStyles();

  function handleAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View style={styles.card}>
      <Icon {...ICONS[type]} />
      <Text
        variant="detailStrong"
        numberOfLines={6}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button variant="link" size="small" label={action.label} onPress={handleAction} />}
    </View>
  );
}

/** Shows toasts below the top bar, where they cover neither navigation nor the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library leaves a hidden toast mounted, where a screen reader could press Undo again.
  const [isVisible, setIsVisible] = useState(false);

  return (
    <Toast
      topOffset={insets.top + sizes.topBar}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationsMs.normal }}
      onShow={() => setIsVisible(true)}
      onHide={() => setIsVisible(false)}
      config={{
        card: ({ props }: ToastConfigParams<ToastOptions>) => isVisible && <ToastCard {...props} />,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignSelf: 'stretch',
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, marginVertical: spacing.md, marginRight: spacing.sm },
}));
