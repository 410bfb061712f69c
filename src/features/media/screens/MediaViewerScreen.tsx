import { useState, type ReactNode } from 'react';
import { useClockValue } from '../../../hooks/useClock';
import { useRetainedRecord } from '../../../hooks/useRetainedRecord';
import type { RootScreenProps } from '../../../navigation/types';
import { useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { CaptionSheet } from '../components/CaptionSheet';
import { useDeleteMedia } from '../hooks/useDeleteMedia';
import { useHasCloudBackup } from '../hooks/useHasCloudBackup';
import { useMediaAssets } from '../hooks/useMediaAssets';
import { useSaveCaption, useSetTripCover } from '../hooks/useMediaEdits';
import { useShareMedia } from '../hooks/useShareMedia';
import { getUploadStatus } from '../utils/uploadStatus';
import { MediaViewerScreenView } from './MediaViewerScreen.view';

export function MediaViewerScreen({
  navigation,
  route,
}: RootScreenProps<'MediaViewer'>): ReactNode {
  const { tripId, mediaId } = route.params;
  const assets = useMediaAssets(tripId);
  const [index, setIndex] = useState(() => assets.findIndex(({ id }) => id === mediaId));
  // After a deletion the next image takes over the index, or the previous one at the end.
  const asset = useRetainedRecord(
    assets[Math.min(index, assets.length - 1)] ?? null,
    `media ${mediaId}`,
  );
  const [isEditingCaption, setIsEditingCaption] = useState(false);
  const timeZone = useClockValue(clock => clock.getTimeZone());
  const hasCloudBackup = useHasCloudBackup();
  const isReadOnly = useIsTripReadOnly(tripId);
  const promptUpgrade = useUpgradePrompt();
  const saveCaption = useSaveCaption();
  const setTripCover = useSetTripCover();
  const shareMedia = useShareMedia();
  const deleteMedia = useDeleteMedia();

  function closeCaptionSheet(): void {
    setIsEditingCaption(false);
  }

  function handleDeleted(): void {
    if (assets.length === 1) {
      navigation.goBack();
    }
  }

  return (
    <>
      <MediaViewerScreenView
        assets={assets}
        asset={asset}
        timeZone={timeZone}
        uploadStatus={getUploadStatus(asset, hasCloudBackup)}
        isReadOnly={isReadOnly}
        onIndexChange={setIndex}
        onShare={() => shareMedia(asset)}
        onEditCaption={() => setIsEditingCaption(true)}
        onUseAsCover={() => setTripCover(asset)}
        onDelete={() => deleteMedia(asset, handleDeleted)}
        onOpenBackup={() => navigation.navigate('Backup')}
        onUpgrade={() => promptUpgrade({ limit: 'activeTrips', tripId })}
        onClose={() => navigation.goBack()}
      />
      {isEditingCaption && (
        <CaptionSheet
          caption={asset.caption}
          onSave={caption => saveCaption({ ...asset, caption }, closeCaptionSheet)}
          onClose={closeCaptionSheet}
        />
      )}
    </>
  );
}
