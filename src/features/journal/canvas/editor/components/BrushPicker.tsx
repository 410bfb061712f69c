import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../../components/ui/Chip';
import { useHasLargeText } from '../../../../../hooks/useHasLargeText';
import { spacing } from '../../../../../theme/tokens';
import { BRUSHES, type Brush } from '../../model/elements';
import { ToolButton } from './ToolButton';

export const BRUSH_OPTIONS: Record<Brush, { icon: LucideIcon; label: string }> = {
  pen: { icon: Pencil, label: 'Solid' },
  highlighter: { icon: Highlighter, label: 'Highlighter' },
  dashed: { icon: CircleDashed, label: 'Dashed' },
  filled: { icon: PaintBucket, label: 'Filled' },
};

interface BrushPickerProps {
  selectedBrush: Brush;
  onSelect(brush: Brush): void;
}

/** Under large text the brushes are chips, because a tool button's label hardly grows. */
export function BrushPicker({ selectedBrush, onSelect }: BrushPickerProps): ReactNode {
  const hasLargeText = useHasLargeText();

  function renderBrush(brush: Brush): ReactNode {
    const props = {
      ...BRUSH_OPTIONS[brush],
      isSelected: brush === selectedBrush,
      onPress: () => onSelect(brush),
    };
    return (
      <View key={brush} style={hasLargeText ? styles.chip : styles.cell}>
        {hasLargeText ? <Chip role="radio" {...props} /> : <ToolButton {...props} />}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Pen style" style={styles.brushes}>
      {BRUSHES.map(renderBrush)}
    </View>
  );
}

const styles = StyleSheet.create({
  brushes: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  chip: { marginRight: spacing.sm },
  cell: { flex: 1 },
});
