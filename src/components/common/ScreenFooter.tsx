import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
