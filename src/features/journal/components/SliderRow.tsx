import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useTheme } from '../../../theme/ThemeContext';
import { opacities, sizes, spacing } from '../../../theme/tokens';
import { clamp } from '../../../utils/clamp';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps {
  label: string;
  value: number;
  valueText: string;
  range: { minimumValue: number; maximumValue: number; step: number };
  isDisabled: boolean;
  /** Called while the thumb moves. */
  onPreview(value: number): void;
  onChange(value: number): void;
}

/** Screen readers adjust the whole row: with TalkBack the slider never reports a finished drag. */
export function SliderRow({
  label,
  value,
  valueText,
  range,
  isDisabled,
  onPreview,
  onChange,
}: SliderRowProps): ReactNode {
  const { colors } = useTheme();

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? range.step : -range.step;
    onChange(clamp(value + change, range.minimumValue, range.maximumValue));
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      aria-disabled={isDisabled}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : adjustValue}
      style={isDisabled && styles.disabled}
    >
      <View style={styles.heading}>
        <Text variant="input">{label}</Text>
        <Text variant="detailStrong" color="primary">
          {valueText}
        </Text>
      </View>
      <View aria-hidden>
        <Slider
          {...range}
          value={value}
          disabled={isDisabled}
          tapToSeek
          minimumTrackTintColor={colors.primaryFill}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.primaryFill}
          onValueChange={onPreview}
          onSlidingComplete={onChange}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  slider: { height: sizes.touchTarget },
  disabled: { opacity: opacities.disabled },
});
