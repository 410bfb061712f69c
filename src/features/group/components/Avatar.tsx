import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/ThemeContext';
import { fonts, radii } from '../../../theme/tokens';
import { getInitials } from '../utils/addressBook';

export const LARGE_AVATAR_SIZE = 52;

interface AvatarProps {
  name: string;
  size?: 'small' | 'large';
  isMuted?: boolean;
}

function hashName(name: string): number {
  return Array.from(name).reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) % 101,
    0,
  );
}

/** Initials on a tint that depends only on `name`. */
export function Avatar({ name, size = 'small', isMuted = false }: AvatarProps): ReactNode {
  const { avatarColors, colors, tintAlpha } = useTheme();
  const nameColor = avatarColors[hashName(name) % avatarColors.length] ?? avatarColors[0];
  const color = isMuted ? colors.muted : nameColor;
  const initials = getInitials(name);

  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor: color + tintAlpha }]}>
      {initials === '' ? (
        <User color={color} size={20} />
      ) : (
        <Text
          variant={size === 'large' ? 'subheading' : 'detail'}
          allowFontScaling={false}
          style={[styles.initials, { color }]}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  small: { width: 40, height: 40 },
  large: { width: LARGE_AVATAR_SIZE, height: LARGE_AVATAR_SIZE },
  initials: { fontFamily: fonts.bold },
});
