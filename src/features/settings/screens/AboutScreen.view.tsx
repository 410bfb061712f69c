import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../../components/common/Logo';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { RowGroup } from '../../../components/ui/RowGroup';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { CreditRow } from '../components/CreditRow';
import { CREDIT_SECTIONS } from '../utils/credits';
import { styles } from './AboutScreen.styles';

interface AboutScreenViewProps {
  version: string;
  onOpenUrl(url: string): void;
  onBack(): void;
}

export function AboutScreenView({ version, onOpenUrl, onBack }: AboutScreenViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Screen background="page" edges={['top']}>
      <TopBar title="About" onBack={onBack} />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
      >
        <View style={styles.header}>
          <Logo size={72} />
          <Text variant="title" style={styles.appName}>
            Ridgenote
          </Text>
          <Text variant="detail" color="muted" selectable>
            Version {version}
          </Text>
        </View>
        {CREDIT_SECTIONS.map(({ title, footnote, credits }) => (
          <RowGroup key={title} title={title} footnote={footnote}>
            {credits.map(credit => (
              <CreditRow key={credit.title} credit={credit} onOpenUrl={onOpenUrl} />
            ))}
          </RowGroup>
        ))}
      </ScrollView>
    </Screen>
  );
}
