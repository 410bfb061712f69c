import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface TopBarProps {
  title: string;
  /** `close` for a screen that is one task, such as an editor. */
  leading?: keyof typeof LEADING_BUTTONS;
  onBack(): void;
  trailing?: ReactNode;
}

export function TopBar({ title, leading = 'back', onBack, trailing }: TopBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton {...LEADING_BUTTONS[leading]} iconSize={24} onPress={onBack} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    gap: spacing.xs,
  },
  title: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, flexDirection: 'row', justifyContent: 'flex-end' },
});
