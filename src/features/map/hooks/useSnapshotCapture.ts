import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { TEMPORARY_DIRECTORY } from '../../../utils/cachePaths';
import type { MapSnapshot } from '../bridge/messages';

interface SnapshotCapture {
  isCapturing: boolean;
  /** Writes the visible region to the cache and opens its preview. */
  takeSnapshot(): void;
}

export function useSnapshotCapture(
  tripId: string,
  captureSnapshot: () => Promise<MapSnapshot>,
): SnapshotCapture {
  const navigation = useNavigation();
  const { createId, files } = useServices();
  const showErrorToast = useErrorToast();
  const [isCapturing, setIsCapturing] = useState(false);

  async function takeSnapshot(): Promise<void> {
    setIsCapturing(true);
    try {
      const { jpegBase64, width, height } = await captureSnapshot();
      const path = files.getCachePath(`${TEMPORARY_DIRECTORY}/${createId()}.jpg`);
      await files.writeBase64(path, jpegBase64);
      navigation.navigate('SnapshotPreview', { tripId, path, width, height });
    } catch (error) {
      showErrorToast(error, {
        operation: 'takeSnapshot',
        message: 'Couldn’t take the snapshot.',
        retry: takeSnapshot,
      });
    } finally {
      setIsCapturing(false);
    }
  }

  return { isCapturing, takeSnapshot };
}
