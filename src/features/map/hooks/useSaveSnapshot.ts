import { useState } from 'react';
import { insertMediaAsset } from '../../../database/repositories/mediaAssets';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { RootStackParamList } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { getMediaPath } from '../../../utils/tripPaths';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';

interface SnapshotSaver {
  isSaving: boolean;
  isSaved: boolean;
  saveSnapshot(caption: string): void;
}

/** Adds the cached JPEG at `path` to the trip's media library. */
export function useSaveSnapshot({
  tripId,
  path,
  width,
  height,
}: RootStackParamList['SnapshotPreview']): SnapshotSaver {
  const { clock, createId, files } = useServices();
  const showErrorToast = useErrorToast();
  const [id] = useState(createId);
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const insertAsset = useLimitedMutation({
    operation: 'insertSnapshot',
    tables: [mediaAssets],
    write(transaction, asset: MediaAsset, guard) {
      guard.assertTripEditable(tripId);
      insertMediaAsset(transaction, asset);
    },
    onWritten: () => setIsSaved(true),
  });

  async function saveSnapshot(caption: string): Promise<void> {
    const localPath = getMediaPath(tripId, id);
    setIsSaving(true);
    try {
      await files.copyFile(path, files.getDocumentPath(localPath));
      insertAsset({
        id,
        tripId,
        kind: 'mapSnapshot',
        localPath,
        remoteKey: null,
        filter: null,
        caption,
        width,
        height,
        uploadState: 'local',
        createdAt: clock.getNow(),
      });
    } catch (error) {
      showErrorToast(error, {
        operation: 'saveSnapshot',
        message: 'Couldn’t save the snapshot.',
        retry: () => saveSnapshot(caption),
      });
    } finally {
      setIsSaving(false);
    }
  }

  return { isSaving, isSaved, saveSnapshot };
}
