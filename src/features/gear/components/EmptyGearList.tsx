import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SheetAction } from '../../../components/modals/ActionSheet';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconTile } from '../../../components/ui/IconTile';
import { ListRow } from '../../../components/ui/ListRow';
import { radii, spacing } from '../../../theme/tokens';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';

interface EmptyGearListProps {
  isReadOnly: boolean;
  actions: readonly SheetAction[];
  onAdd(): void;
}

export function EmptyGearList({ isReadOnly, actions, onAdd }: EmptyGearListProps): ReactNode {
  const { shelter, pack, cook } = CATEGORY_APPEARANCES;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <View style={styles.leftTile}>
              <IconTile icon={shelter.icon} accent={shelter.accent} size={52} />
            </View>
            <IconTile icon={pack.icon} size={80} />
            <View style={styles.rightTile}>
              <IconTile icon={cook.icon} accent={cook.accent} size={52} />
            </View>
          </View>
        }
        title={isReadOnly ? 'No gear on this trip' : 'What’s in your pack?'}
        message={
          isReadOnly
            ? 'Upgrade to start this trip’s gear list.'
            : 'List your gear, see your base weight and tick things off as you pack.'
        }
      >
        {!isReadOnly && <Button icon={Plus} label="Add gear" onPress={onAdd} />}
      </EmptyState>
      {!isReadOnly && (
        <Card style={styles.actions}>
          {actions.map(action => (
            <ListRow key={action.label} {...action} />
          ))}
        </Card>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
  actions: { paddingVertical: spacing.sm, borderRadius: radii.xl },
});
