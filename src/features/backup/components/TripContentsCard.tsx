import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Images from 'lucide-react-native/icons/images';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoScrim } from '../../../components/common/PhotoScrim';
import { Card } from '../../../components/ui/Card';
import { IconTile } from '../../../components/ui/IconTile';
import { Text } from '../../../components/ui/Text';
import type { RecordCounts } from '../../../database/repositories/tripRecords';
import type { TripWithCover } from '../../../database/repositories/trips';
import { useToday } from '../../../hooks/useClock';
import { useFormatters } from '../../../hooks/useFormatters';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createStyles } from '../../../theme/createStyles';
import { photoColors, radii, spacing, type AccentName } from '../../../theme/tokens';
import { TripCover } from '../../trips/components/TripCover';

const ROWS: { name: keyof RecordCounts; label: string; icon: LucideIcon; accent: AccentName }[] = [
  { name: 'gearItems', label: 'Gear', icon: Backpack, accent: 'green' },
  { name: 'todoItems', label: 'To-dos', icon: ListChecks, accent: 'indigo' },
  { name: 'waypoints', label: 'Waypoints', icon: MapPin, accent: 'orange' },
  { name: 'canvases', label: 'Journal pages', icon: NotebookPen, accent: 'violet' },
  { name: 'mediaAssets', label: 'Photos and snapshots', icon: Images, accent: 'sky' },
];

export interface TripContents {
  trip: TripWithCover;
  counts: RecordCounts;
}

export function TripContentsCard({ trip, counts }: TripContents): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const { formatDateRange, formatNumber } = useFormatters();

  return (
    <View style={styles.frame}>
      <View style={styles.photo}>
        <TripCover trip={trip} style={StyleSheet.absoluteFill} />
        <PhotoScrim />
        <View style={[styles.heading, hasLargeText && styles.tallHeading]}>
          <Text variant="title" color="onPrimary" numberOfLines={hasLargeText ? undefined : 2}>
            {trip.name}
          </Text>
          <Text variant="detail" color="onPrimary">
            {formatDateRange(trip, today)}
          </Text>
        </View>
      </View>
      <Card style={styles.rows}>
        {ROWS.map(({ name, label, icon, accent }) => (
          <View key={name} accessible style={styles.row}>
            <IconTile icon={icon} accent={accent} size={32} />
            <Text variant="input" style={styles.label}>
              {label}
            </Text>
            <Text variant="bodyStrong" color={counts[name] > 0 ? 'text' : 'muted'}>
              {formatNumber(counts[name])}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.xl },
  photo: {
    minHeight: 172,
    justifyContent: 'flex-end',
    backgroundColor: colors.controlOutline,
  },
  heading: { padding: spacing.lg },
  // Large text reaches above the dark part of the gradient.
  tallHeading: { marginTop: 3 * spacing.xxl, backgroundColor: photoColors.scrim },
  rows: {
    gap: spacing.md,
    borderTopWidth: 0,
    borderRadius: radii.xl,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
}));
