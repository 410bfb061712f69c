import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Backpack from 'lucide-react-native/icons/backpack';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { radii, spacing, type Tone } from '../../../theme/tokens';
import { addDays, type IsoDate } from '../../../utils/dates';
import { countEntries, type PlanShift } from '../utils/planShift';

const MAX_LISTED_ENTRY_COUNT = 20;
const ENTRY_ICONS = { todo: ListChecks, gear: Backpack };

interface DateChangeProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  date: IsoDate;
  dayCount: number;
}

function DateChange({ icon, tone, title, date, dayCount }: DateChangeProps): ReactNode {
  const { formatDate } = useFormatters();
  const previousText = formatDate(date, 'medium');
  const nextText = formatDate(addDays(date, dayCount), 'medium');

  return (
    <View
      accessible
      aria-label={`${title}, from ${previousText} to ${nextText}`}
      style={styles.row}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <View style={styles.dates}>
          <Text variant="caption" color="muted">
            {previousText}
          </Text>
          <Icon icon={ArrowRight} color="muted" size={12} />
          <Text variant="captionStrong" color="primary">
            {nextText}
          </Text>
        </View>
      </View>
    </View>
  );
}

interface ShiftPreviewProps {
  shift: PlanShift;
  currentEndDate: IsoDate;
}

export function ShiftPreview({ shift, currentEndDate }: ShiftPreviewProps): ReactNode {
  const { formatCount, formatNumber } = useFormatters();
  const { dayCount, endDate, entries } = shift;
  const unlistedCount = entries.length - MAX_LISTED_ENTRY_COUNT;

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="subheading">
          What moves
        </Text>
        <Text variant="detail" color="muted">
          {formatCount(countEntries(shift, 'todo'), 'open to-do')} ·{' '}
          {formatCount(countEntries(shift, 'gear'), 'unpacked item')}
        </Text>
      </View>
      {endDate !== currentEndDate && (
        <DateChange
          icon={Flag}
          tone="primary"
          title="End of the trip"
          date={currentEndDate}
          dayCount={dayCount}
        />
      )}
      {entries.slice(0, MAX_LISTED_ENTRY_COUNT).map(({ id, kind, title, date }) => (
        <DateChange
          key={id}
          icon={ENTRY_ICONS[kind]}
          tone="neutral"
          title={title}
          date={date}
          dayCount={dayCount}
        />
      ))}
      {unlistedCount > 0 && (
        <Text variant="detail" color="muted">
          and {formatNumber(unlistedCount)} more
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
});
