import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/ui/IconButton';
import { SearchField } from '../../../components/ui/SearchField';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeContext';
import { radii, shadows, sizes, spacing } from '../../../theme/tokens';

interface MapTopBarProps {
  searchText: string;
  onChangeSearchText(text: string): void;
  onSearchFocusChange(isFocused: boolean): void;
  onBack(): void;
  onOpenMenu(): void;
}

/** Floats over the map, above a gradient that keeps the status bar legible. */
export function MapTopBar({
  searchText,
  onChangeSearchText,
  onSearchFocusChange,
  onBack,
  onOpenMenu,
}: MapTopBarProps): ReactNode {
  const { Gradient } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <>
      <View style={[styles.gradient, { height: insets.top + spacing.xl }]}>
        <Gradient
          colors={[`${colors.background}F2`, `${colors.background}00`]}
          locations={[0.4, 1]}
        />
      </View>
      <View style={[styles.bar, { marginTop: insets.top }]}>
        <IconButton isFloating icon={ChevronLeft} label="Back" iconSize={24} onPress={onBack} />
        <SearchField
          label="Search places"
          value={searchText}
          onChangeText={onChangeSearchText}
          onFocus={() => onSearchFocusChange(true)}
          onBlur={() => onSearchFocusChange(false)}
          style={styles.searchField}
        />
        {searchText === '' && (
          <IconButton isFloating icon={Ellipsis} label="Trip menu" onPress={onOpenMenu} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  searchField: {
    flex: 1,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 0,
    boxShadow: shadows.floating,
  },
});
