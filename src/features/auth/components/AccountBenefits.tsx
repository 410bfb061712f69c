import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

const BENEFITS = [
  { icon: BadgeCheck, text: 'Your subscription on any phone' },
  { icon: CloudUpload, text: 'Cloud backup with Plus' },
  { icon: Smartphone, text: 'Your trips stay on this phone too' },
];

export function AccountBenefits(): ReactNode {
  return (
    <Card variant="filled" style={styles.card}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={text} style={styles.row}>
          <IconTile icon={icon} />
          <Text variant="detail" color="label" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
