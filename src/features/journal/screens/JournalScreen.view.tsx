import PenLine from 'lucide-react-native/icons/pen-line';
import Shapes from 'lucide-react-native/icons/shapes';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from '../../../components/common/Screen';
import { Button, type ButtonProps } from '../../../components/ui/Button';
import { Columns } from '../../../components/ui/Columns';
import { EmptyState } from '../../../components/ui/EmptyState';
import { UnderlineTabs } from '../../../components/ui/UnderlineTabs';
import type { Canvas } from '../../../database/schema/canvases';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { PhotoGrid } from '../../media/components/PhotoGrid';
import { ReadOnlyBanner } from '../../subscription/components/ReadOnlyBanner';
import { TripHeader, type TripHeaderProps } from '../../trips/components/TripHeader';
import { EmptyJournalPicture } from '../components/EmptyJournalPicture';
import { PageGrid } from '../components/PageGrid';
import type { RefreshThumbnail } from '../hooks/useThumbnails';
import type { JournalPage } from '../utils/journalPages';
import { styles } from './JournalScreen.styles';

export type JournalSection = 'pages' | 'photos';

interface JournalScreenViewProps {
  header: TripHeaderProps;
  section: JournalSection;
  pages: readonly JournalPage[];
  mediaAssets: readonly MediaAsset[];
  hasCloudBackup: boolean;
  onSelectSection(section: JournalSection): void;
  onCreateCanvas(type: Canvas['type']): void;
  onOpenCanvas(canvas: Canvas): void;
  onOpenCanvasMenu(canvas: Canvas): void;
  onRefreshThumbnail: RefreshThumbnail | undefined;
  onOpenMedia(asset: MediaAsset): void;
  onTakePhoto(): void;
  onUpgrade(): void;
}

function PagesSection(props: JournalScreenViewProps): ReactNode {
  const { header, pages, onCreateCanvas } = props;
  const momentsButton: ButtonProps = {
    icon: PenLine,
    label: 'New Moments',
    onPress: () => onCreateCanvas('moments'),
  };
  const shapesButton: ButtonProps = {
    variant: 'secondary',
    icon: Shapes,
    label: 'New Shapes',
    onPress: () => onCreateCanvas('shapes'),
  };

  if (pages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          illustration={<EmptyJournalPicture />}
          title="Start your journal"
          message="Sketch the day, add your photos, or chart the night sky."
        >
          <Button {...momentsButton} />
          <Button {...shapesButton} />
        </EmptyState>
      </ScrollView>
    );
  }

  return (
    <PageGrid
      pages={pages}
      tripDates={header.trip}
      onPress={props.onOpenCanvas}
      onOpenMenu={props.onOpenCanvasMenu}
      onRefreshThumbnail={props.onRefreshThumbnail}
      header={
        <>
          {!header.isReadOnly && pages.some(page => page.isReadOnly) && (
            <ReadOnlyBanner limit="canvases" onUpgrade={props.onUpgrade} />
          )}
          <Columns style={styles.buttons}>
            <Button {...momentsButton} size="small" style={styles.button} />
            <Button {...shapesButton} size="small" style={styles.button} />
          </Columns>
        </>
      }
    />
  );
}

export function JournalScreenView(props: JournalScreenViewProps): ReactNode {
  const { section, pages, mediaAssets } = props;

  return (
    <Screen edges={['top']}>
      <TripHeader {...props.header} />
      <UnderlineTabs
        tabs={[
          { value: 'pages', label: 'Pages', count: pages.length },
          { value: 'photos', label: 'Photos', count: mediaAssets.length },
        ]}
        selectedValue={section}
        onSelect={props.onSelectSection}
      />
      {section === 'pages' ? (
        <PagesSection {...props} />
      ) : (
        <PhotoGrid
          assets={mediaAssets}
          hasCloudBackup={props.hasCloudBackup}
          onOpenMedia={props.onOpenMedia}
          onTakePhoto={props.onTakePhoto}
        />
      )}
    </Screen>
  );
}
