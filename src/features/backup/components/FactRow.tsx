import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { spacing, type Tone } from '../../../theme/tokens';

interface FactRowProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** One line of an explanatory card. */
export function FactRow({ icon, tone = 'neutral', title, message }: FactRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="detail" color="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
