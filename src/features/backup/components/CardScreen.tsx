import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Banner } from '../../../components/ui/Banner';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/tokens';

interface CardScreenProps extends ComponentProps<typeof TopBar> {
  /** Shown above `footer` when `message` is not null. */
  failure?: { title: string; message: string | null };
  /** The main action, which stays in view while the cards scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame that the backup screens share. */
export function CardScreen({ failure, footer, children, ...topBar }: CardScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <Screen background="page" edges={footer ? ['top', 'bottom'] : ['top']}>
      <TopBar {...topBar} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
      {footer ? (
        <View style={styles.footer}>
          {failure?.message ? (
            <Banner
              tone="danger"
              icon={TriangleAlert}
              title={failure.title}
              message={failure.message}
            />
          ) : null}
          {footer}
        </View>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
