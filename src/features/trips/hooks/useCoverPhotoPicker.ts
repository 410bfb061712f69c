import { useState } from 'react';
import type { MediaAsset } from '../../../database/schema/mediaAssets';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { storeLibraryPhoto } from '../../media/utils/photoProcessing';

interface CoverPhotoPicker {
  pickedPhoto: MediaAsset | null;
  isPicking: boolean;
  /** Resolves with null when the hiker cancels or the photo cannot be stored. */
  pickPhoto(): Promise<MediaAsset | null>;
}

export function useCoverPhotoPicker(tripId: string): CoverPhotoPicker {
  const services = useServices();
  const showErrorToast = useErrorToast();
  const [pickedPhoto, setPickedPhoto] = useState<MediaAsset | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function pickPhoto(): Promise<MediaAsset | null> {
    setIsPicking(true);
    const photo = await storeLibraryPhoto(services, tripId).catch((error: unknown) => {
      showErrorToast(error, { operation: 'pickCoverPhoto', message: 'Couldn’t use that photo.' });
      return null;
    });
    setIsPicking(false);
    setPickedPhoto(previousPhoto => photo ?? previousPhoto);
    return photo;
  }

  return { pickedPhoto, isPicking, pickPhoto };
}
