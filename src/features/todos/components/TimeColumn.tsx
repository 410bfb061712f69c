import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { fonts, spacing, type ColorName } from '../../../theme/tokens';

// Has the most digits on both the 12-hour and the 24-hour clock.
const WIDEST_TIME = '10:00';

interface TimeColumnProps {
  text: string;
  hasTime: boolean;
  color: ColorName;
}

export function TimeColumn({ text, hasTime, color }: TimeColumnProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <View aria-hidden style={styles.column}>
      {/* Gives every row's column the same width, in any locale and text size. */}
      <Text variant="detail" style={[styles.time, styles.spacer]}>
        {formatTime(WIDEST_TIME)}
      </Text>
      <Text
        variant={hasTime ? 'detail' : 'caption'}
        color={color}
        align="right"
        style={[styles.label, hasTime && styles.time]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: 'center' },
  time: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'], letterSpacing: -0.2 },
  spacer: { paddingRight: spacing.xxs, opacity: 0 },
  label: { position: 'absolute', left: 0, right: 0 },
});
