import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { TopBar } from '../../../components/common/TopBar';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Text } from '../../../components/ui/Text';
import type { Canvas } from '../../../database/schema/canvases';
import type { Trip } from '../../../database/schema/trips';
import { EmptyJournalPicture } from '../components/EmptyJournalPicture';
import { PageGrid } from '../components/PageGrid';
import type { RefreshThumbnail } from '../hooks/useThumbnails';
import type { JournalPage } from '../utils/journalPages';
import { styles } from './CanvasExportScreen.styles';

interface CanvasExportScreenViewProps {
  /** The trips that have pages. */
  trips: readonly Trip[];
  selectedTrip: Trip | undefined;
  pages: readonly JournalPage[];
  onSelectTrip(tripId: string): void;
  onExport(canvas: Canvas): void;
  onRefreshThumbnail: RefreshThumbnail | undefined;
  onBack(): void;
}

export function CanvasExportScreenView({
  trips,
  selectedTrip,
  pages,
  onSelectTrip,
  onExport,
  onRefreshThumbnail,
  onBack,
}: CanvasExportScreenViewProps): ReactNode {
  return (
    <Screen>
      <TopBar title="Export a page" onBack={onBack} />
      {selectedTrip ? (
        <>
          <ScrollView
            horizontal
            role="radiogroup"
            aria-label="Trip"
            showsHorizontalScrollIndicator={false}
            style={styles.trips}
            contentContainerStyle={styles.tripsContent}
          >
            {trips.map(trip => (
              <Chip
                key={trip.id}
                role="radio"
                label={trip.name}
                isSelected={trip.id === selectedTrip.id}
                onPress={() => onSelectTrip(trip.id)}
              />
            ))}
          </ScrollView>
          <PageGrid
            key={selectedTrip.id}
            pages={pages}
            tripDates={selectedTrip}
            onPress={onExport}
            onRefreshThumbnail={onRefreshThumbnail}
            header={
              <Text variant="detail" color="muted">
                Tap a page to share it or save it as an image.
              </Text>
            }
          />
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <EmptyState
            illustration={<EmptyJournalPicture />}
            title="No pages to export"
            message="Start a page in a trip’s Journal tab. You can then share it from here as an image."
          />
        </ScrollView>
      )}
    </Screen>
  );
}
