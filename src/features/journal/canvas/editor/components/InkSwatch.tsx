import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../../../components/ui/Touchable';
import { createStyles } from '../../../../../theme/createStyles';
import { canvasColors, radii, sizes } from '../../../../../theme/tokens';

export type InkName = keyof typeof canvasColors.inks;

export const INK_NAMES = Object.keys(canvasColors.inks) as InkName[];

interface InkSwatchProps {
  name: InkName;
  isSelected: boolean;
  onPress(): void;
}

export function InkSwatch({ name, isSelected, onPress }: InkSwatchProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`Ink: ${name}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.swatch, { backgroundColor: canvasColors.inks[name] }]} />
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
  ring: { padding: 2.5, borderRadius: radii.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 25,
    height: 25,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
}));
