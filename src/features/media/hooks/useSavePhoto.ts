import { useState } from 'react';
import { insertMediaAsset } from '../../../database/repositories/mediaAssets';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { Bitmap } from '../../../services/imageProcessor';
import { useServices } from '../../../services/ServicesContext';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import type { PhotoFilter } from '../utils/photoFilters';
import { storePhoto } from '../utils/photoProcessing';

interface PhotoSaver {
  /** From 0 to 1 while saving, otherwise null. */
  saveFraction: number | null;
  savePhoto(photo: Bitmap, filter: PhotoFilter): Promise<void>;
}

export function useSavePhoto(tripId: string, onSaved: () => void): PhotoSaver {
  const services = useServices();
  const showErrorToast = useErrorToast();
  const [saveFraction, setSaveFraction] = useState<number | null>(null);
  const insertPhoto = useLimitedMutation({
    operation: 'insertPhoto',
    tables: [mediaAssets],
    write(transaction, asset: MediaAsset, guard) {
      guard.assertTripEditable(tripId);
      insertMediaAsset(transaction, asset);
    },
  });

  async function savePhoto(photo: Bitmap, filter: PhotoFilter): Promise<void> {
    setSaveFraction(0);
    try {
      const asset = await storePhoto(services, tripId, {
        photo,
        filter,
        onProgress: setSaveFraction,
      });
      insertPhoto(asset, onSaved);
    } catch (error) {
      showErrorToast(error, {
        operation: 'savePhoto',
        message: 'Couldn’t save the photo. Check your free storage.',
        retry: () => savePhoto(photo, filter),
      });
    } finally {
      setSaveFraction(null);
    }
  }

  return { saveFraction, savePhoto };
}
