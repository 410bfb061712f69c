import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import type { Canvas } from '../../../database/schema/canvases';
import { photoColors, radii, spacing } from '../../../theme/tokens';
import type { DateRange } from '../../../utils/dates';
import { formatTripDay } from '../../../utils/formatTripDay';
import type { RefreshThumbnail } from '../hooks/useThumbnails';
import { CANVAS_TYPE_LABELS, type JournalPage } from '../utils/journalPages';
import { PageThumbnail } from './PageThumbnail';

/** Half of the gap between two cards. */
export const PAGE_CARD_PADDING = spacing.md / 2;
const ROW_THUMBNAIL_WIDTH = 88;

export interface PageCardProps extends JournalPage {
  tripDates: DateRange;
  /** Puts the text beside a small thumbnail, where it has the width to wrap. */
  isRow: boolean;
  onPress(canvas: Canvas): void;
  onOpenMenu?(canvas: Canvas): void;
  onRefreshThumbnail: RefreshThumbnail | undefined;
}

export const PageCard = memo(function PageCard({
  canvas,
  isReadOnly,
  tripDates,
  isRow,
  onPress,
  onOpenMenu,
  onRefreshThumbnail,
}: PageCardProps): ReactNode {
  const day = formatTripDay(tripDates, canvas.dayDate);
  const typeLabel = CANVAS_TYPE_LABELS[canvas.type];
  const maxLineCount = isRow ? undefined : 1;
  const openMenu = onOpenMenu && (() => onOpenMenu(canvas));

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={`${canvas.title}, ${day}, ${typeLabel}${isReadOnly ? ', read-only' : ''}`}
        onPress={() => onPress(canvas)}
        onLongPress={openMenu}
        style={isRow ? styles.row : styles.tile}
      >
        <View style={isRow && styles.rowThumbnail}>
          <PageThumbnail canvas={canvas} onRefresh={onRefreshThumbnail} />
          {isReadOnly && (
            <View style={styles.lock}>
              <Icon icon={Lock} color="onPrimary" size={14} />
            </View>
          )}
        </View>
        <View style={isRow && styles.rowText}>
          <Text variant="bodyStrong" numberOfLines={maxLineCount}>
            {canvas.title}
          </Text>
          <Text numberOfLines={maxLineCount} variant="caption" color="muted" style={styles.details}>
            <Text variant="captionStrong" color="primary">
              {day}
            </Text>
            {` · ${typeLabel}`}
          </Text>
        </View>
      </Touchable>
      {openMenu && (
        <IconButton
          icon={Ellipsis}
          label={`Options for ${canvas.title}`}
          color="muted"
          iconSize={18}
          onPress={openMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: PAGE_CARD_PADDING, paddingBottom: 14 },
  tile: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  rowThumbnail: { width: ROW_THUMBNAIL_WIDTH },
  rowText: { flex: 1 },
  lock: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: photoColors.scrim,
  },
  details: { marginRight: spacing.xl },
  menuButton: { position: 'absolute', right: 0, bottom: 0, paddingLeft: spacing.sm },
});
