import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { SectionHeader } from '../../../components/ui/SectionHeader';
import { spacing, type Tone } from '../../../theme/tokens';
import type { GearSection, GearStatus } from '../utils/gearSections';

const SECTION_APPEARANCES: Record<GearStatus, { title: string; tone: Tone }> = {
  overdue: { title: 'Overdue', tone: 'danger' },
  dueToday: { title: 'Due today', tone: 'warning' },
  upcoming: { title: 'Upcoming', tone: 'primary' },
  packed: { title: 'Packed', tone: 'success' },
};

interface GearSectionHeaderProps {
  section: GearSection;
  isReadOnly: boolean;
  onPack(section: GearSection): void;
}

export function GearSectionHeader({
  section,
  isReadOnly,
  onPack,
}: GearSectionHeaderProps): ReactNode {
  const { title, tone } = SECTION_APPEARANCES[section.status];
  const isPackable = !isReadOnly && section.status !== 'packed' && section.items.length > 1;

  return (
    <SectionHeader
      title={title}
      tone={tone}
      count={section.items.length}
      trailing={
        isPackable && (
          <Button
            variant="link"
            size="small"
            label="Pack all"
            accessibilityLabel={`Pack all in ${title}`}
            onPress={() => onPack(section)}
          />
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
