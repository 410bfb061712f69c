import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { canvasColors, opacities, radii, sizes, spacing } from '../../../theme/tokens';

interface LineColorPickerProps {
  label: string;
  selectedColor: string;
  isDisabled: boolean;
  onSelect(color: string): void;
}

export function LineColorPicker({
  label,
  selectedColor,
  isDisabled,
  onSelect,
}: LineColorPickerProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={[styles.picker, isDisabled && styles.disabled]}>
      <Text variant="input" aria-hidden>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {Object.entries(canvasColors.panelLines).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={`${label}, ${name}`}
            aria-checked={color === selectedColor}
            disabled={isDisabled}
            onPress={() => onSelect(color)}
            style={[styles.ring, color === selectedColor && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: spacing.xs },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  swatch: { flex: 1, borderRadius: radii.pill },
  disabled: { opacity: opacities.disabled },
}));
