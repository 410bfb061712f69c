import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { MAX_COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export interface TabItem<Name> {
  name: Name;
  label: string;
  icon: LucideIcon;
}

interface TabBarProps<Name> {
  tabs: readonly TabItem<Name>[];
  selectedName: string | undefined;
  onSelect(name: Name): void;
}

export function TabBar<Name extends string>({
  tabs,
  selectedName,
  onSelect,
}: TabBarProps<Name>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <Icon icon={icon} color={color} size={22} strokeWidth={isSelected ? 2.3 : 1.8} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: 3,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
