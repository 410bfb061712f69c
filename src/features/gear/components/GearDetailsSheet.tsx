import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Sheet } from '../../../components/modals/Sheet';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import type { GearItem } from '../../../database/schema/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import { GearItemSummary } from './GearItemSummary';

interface GearDetailsSheetProps {
  item: GearItem;
  onDelete(item: GearItem): void;
  onUpgrade(): void;
  onClose(): void;
}

/** Shows an item of a read-only trip, where it can still be read and deleted. */
export function GearDetailsSheet({
  item,
  onDelete,
  onUpgrade,
  onClose,
}: GearDetailsSheetProps): ReactNode {
  const dateText = useFormatters().formatDate(item.requiredDate, 'medium');

  return (
    <Sheet
      title="Gear details"
      headerActions={
        <IconButton
          icon={Trash}
          label="Delete item"
          color="danger"
          onPress={() => onDelete(item)}
        />
      }
      onClose={onClose}
    >
      <GearItemSummary
        item={item}
        caption={`${CATEGORY_APPEARANCES[item.category].label} · ${dateText}`}
      />
      {item.note !== '' && (
        <Card variant="filled">
          <Text selectable color="label">
            {item.note}
          </Text>
        </Card>
      )}
      <ReadOnlyBanner limit="activeTrips" onUpgrade={onUpgrade} />
    </Sheet>
  );
}
