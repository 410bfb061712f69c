import Backpack from 'lucide-react-native/icons/backpack';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/ui/Icon';
import { useTheme } from '../../../theme/ThemeContext';

const SIZE = 44;
const STROKE_WIDTH = 4.5;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

/** `fraction` is the packed part of the list, from 0 to 1. */
export function PackedRing({ fraction }: { fraction: number }): ReactNode {
  const { colors } = useTheme();
  const isComplete = fraction === 1;
  const color = isComplete ? 'success' : 'primary';

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.primaryTintStrong} />
          {fraction > 0 && (
            <Circle
              {...CIRCLE}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Icon icon={isComplete ? Check : Backpack} color={color} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
