import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/common/Screen';
import { ScreenFooter } from '../../../components/common/ScreenFooter';
import { TopBar } from '../../../components/common/TopBar';
import { Banner } from '../../../components/ui/Banner';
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
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <Screen background="page" edges={footer ? ['top', 'bottom'] : ['top']}>
      <TopBar {...topBar} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        {children}
      </ScrollView>
      {footer ? (
        <ScreenFooter>
          {failure?.message ? (
            <Banner
              tone="danger"
              icon={TriangleAlert}
              title={failure.title}
              message={failure.message}
            />
          ) : null}
          {footer}
        </ScreenFooter>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs },
});
