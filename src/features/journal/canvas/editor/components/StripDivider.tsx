import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../../../theme/createStyles';

export function StripDivider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { width: 1, height: 24, marginRight: 1, backgroundColor: colors.border },
}));
