import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { tones, type AccentName, type Tone } from '../../theme/tokens';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Takes precedence over `tone`. */
  accent?: AccentName;
  size?: number;
}

/** A decorative icon on a tinted rounded square. */
export function IconTile({
  icon: Glyph,
  tone = 'primary',
  accent,
  size = 36,
}: IconTileProps): ReactNode {
  const { colors, accents, tintAlpha } = useTheme();
  const color = accent ? accents[accent] : colors[tones[tone].foreground];
  const backgroundColor = accent ? color + tintAlpha : colors[tones[tone].background];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Glyph color={color} size={Math.round(size * 0.53)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
