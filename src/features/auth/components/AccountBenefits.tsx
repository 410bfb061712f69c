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
  { icon: BadgeCheck, text: 'Your subscription follows you to a new phone' },
  { icon: CloudUpload, text: 'With Plus, your trips and photos are backed up' },
  { icon: Smartphone, text: 'The trips on this phone stay as they are' },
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
