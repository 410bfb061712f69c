import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../../../components/ui/Icon';
import { Touchable } from '../../../../../components/ui/Touchable';
import { createStyles } from '../../../../../theme/createStyles';
import { useTheme } from '../../../../../theme/ThemeContext';
import { radii, sizes } from '../../../../../theme/tokens';
import { STROKE_WIDTHS, type SizeName } from '../../model/styles';

const SUBJECT_ICONS = { text: Type, star: Star };
const ICON_SIZES: Record<SizeName, number> = { small: 13, medium: 17, large: 22 };

/** What the size applies to. */
type SizeSubject = 'line' | keyof typeof SUBJECT_ICONS;

interface SizeButtonProps {
  size: SizeName;
  subject: SizeSubject;
  isSelected: boolean;
  onPress(): void;
}

export function SizeButton({ size, subject, isSelected, onPress }: SizeButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'text' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-label={`Size: ${size}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.tile, isSelected && styles.selectedTile]}>
        {subject === 'line' ? (
          <View
            style={[styles.line, { height: STROKE_WIDTHS[size], backgroundColor: colors[color] }]}
          />
        ) : (
          <Icon icon={SUBJECT_ICONS[subject]} color={color} size={ICON_SIZES[size]} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  selectedTile: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.border },
  line: { width: 20, borderRadius: radii.pill },
}));
