import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '../../../components/ui/Checkbox';
import { Touchable } from '../../../components/ui/Touchable';
import type { GearItem } from '../../../database/schema/gearItems';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles } from '../../../theme/createStyles';
import { radii, spacing, type ColorName } from '../../../theme/tokens';
import { countDaysBetween, type IsoDate } from '../../../utils/dates';
import type { Formatters } from '../../../utils/formatters';
import { CATEGORY_APPEARANCES } from '../utils/gearCategories';
import { getGearStatus, type GearStatus } from '../utils/gearSections';
import { GearItemSummary, listFlagLabels } from './GearItemSummary';

const DATE_COLORS: Record<GearStatus, ColorName> = {
  overdue: 'danger',
  dueToday: 'warning',
  upcoming: 'muted',
  packed: 'muted',
};
const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

function formatRequiredDate(date: IsoDate, today: IsoDate, { formatDate }: Formatters): string {
  const dayName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
  if (dayName) {
    return `${dayName}, ${formatDate(date, 'short')}`;
  }
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'medium' : 'shortWithYear');
}

/** Each read returns new objects, so the item's fields are separate props that `memo` can compare. */
interface GearRowProps extends GearItem {
  today: IsoDate;
  isReadOnly: boolean;
  onOpen(item: GearItem): void;
  onSetPacked(itemId: string, isPacked: boolean): void;
}

export const GearRow = memo(function GearRow({
  today,
  isReadOnly,
  onOpen,
  onSetPacked,
  ...item
}: GearRowProps): ReactNode {
  const styles = useStyles();
  const formatters = useFormatters();
  const dateText = formatRequiredDate(item.requiredDate, today, formatters);
  const labelParts = [
    item.name,
    `quantity ${item.quantity}`,
    dateText,
    CATEGORY_APPEARANCES[item.category].label,
    ...listFlagLabels(item),
    ...(item.weightGrams === null
      ? []
      : [formatters.formatWeight(item.weightGrams * item.quantity)]),
  ];

  return (
    <View style={styles.row}>
      <Checkbox
        label={item.name}
        isChecked={item.packed}
        isDisabled={isReadOnly}
        onChange={isPacked => onSetPacked(item.id, isPacked)}
      />
      <Touchable
        aria-label={labelParts.join(', ')}
        onPress={() => onOpen(item)}
        style={styles.body}
      >
        <GearItemSummary
          item={item}
          caption={dateText}
          captionColor={DATE_COLORS[getGearStatus(item, today)]}
        />
      </Touchable>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: 6,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  body: { flex: 1, paddingRight: 14 },
}));
