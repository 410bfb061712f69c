import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import {
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tones,
  type Tone,
} from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, title, message, action, style }: BannerProps): ReactNode {
  const { colors, tintAlpha } = useTheme();
  const { foreground, background } = tones[tone];
  const toneStyle = {
    backgroundColor: colors[background],
    borderColor: colors[foreground] + tintAlpha,
  };

  return (
    <View style={[styles.banner, toneStyle, style]}>
      <Icon icon={icon} color={foreground} />
      <View accessible role="alert" style={styles.text}>
        {title !== undefined && (
          <Text variant="detailStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {title}
          </Text>
        )}
        <Text
          variant={title === undefined ? 'detail' : 'caption'}
          color="label"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="detailStrong"
            color={tone === 'neutral' ? 'primary' : foreground}
            align="center"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});
