import { createStyles } from '../../../../theme/createStyles';
import { spacing } from '../../../../theme/tokens';

export const useCanvasEditorStyles = createStyles(({ colors }) => ({
  pageArea: { flex: 1, backgroundColor: colors.page },
  readOnlyBanner: { margin: spacing.md },
}));
