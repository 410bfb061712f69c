import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { Badge } from './Badge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  tabs: readonly { value: Value; label: string; count: number }[];
  selectedValue: Value;
  onSelect(value: NoInfer<Value>): void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: UnderlineTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useFormatters();

  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map(({ value, label, count }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant="button"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
            <Badge label={formatNumber(count)} tone={isSelected ? 'primary' : 'neutral'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));
