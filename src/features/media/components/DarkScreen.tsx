import type { ReactNode } from 'react';
import { LightStatusBar } from '../../../components/common/LightStatusBar';
import { Screen } from '../../../components/common/Screen';
import { ThemeContext } from '../../../theme/ThemeContext';
import { themes } from '../../../theme/tokens';

/** A screen around a photo, dark in both themes. Sheets belong outside it. */
export function DarkScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={themes.dark}>
      <LightStatusBar />
      <Screen>{children}</Screen>
    </ThemeContext>
  );
}
