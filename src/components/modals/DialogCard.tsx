import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';

interface DialogCardProps {
  title: string;
  /** Shown before the title. */
  icon?: ReactNode;
  onDismiss(): void;
  children: ReactNode;
}

/** A centred modal card, open for as long as it is mounted. */
export function DialogCard({ title, icon, onDismiss, children }: DialogCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Overlay label={title} onRequestClose={onDismiss}>
      <View style={styles.container}>
        <Backdrop onPress={onDismiss} />
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.card}
          contentContainerStyle={styles.content}
        >
          <View style={styles.header}>
            {icon}
            <Text role="heading" variant="subheading" style={styles.title}>
              {title}
            </Text>
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 352,
    maxHeight: '85%',
    borderRadius: radii.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
