import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';
import { Avatar } from './Avatar';

interface PersonSummaryProps {
  name: string;
  detail: string;
  isMuted?: boolean;
  trailing: ReactNode;
}

/** The layout that a contact's row and a saved member's row share. */
export function PersonSummary({ name, detail, isMuted, trailing }: PersonSummaryProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Avatar name={name} isMuted={isMuted} />
      <View style={styles.content}>
        <View style={styles.text}>
          <Text variant="bodyStrong" color={isMuted ? 'muted' : 'text'} numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 6,
    borderBottomWidth: 1,
    borderColor: colors.raised,
  },
  text: { flex: 1, gap: spacing.xxs, paddingVertical: 10 },
}));
