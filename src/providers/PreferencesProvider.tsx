import { useMemo, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { FormattersContext } from '../hooks/useFormatters';
import { usePreferences } from '../hooks/usePreferences';
import { useServices } from '../services/ServicesContext';
import { ThemeContext, useTheme } from '../theme/ThemeContext';
import { themes } from '../theme/tokens';
import { createFormatters } from '../utils/formatters';

/** Applies the hiker's appearance and units over the system's. */
export function PreferencesProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useServices();
  const { appearance, unitSystem } = usePreferences();
  const systemTheme = useTheme();
  const theme = appearance === 'system' ? systemTheme : themes[appearance];
  const formatters = useMemo(() => {
    const options = locale.getFormatOptions();
    return createFormatters({ ...options, unitSystem: unitSystem ?? options.unitSystem });
  }, [locale, unitSystem]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </ThemeContext>
  );
}
