import { showToast } from '../../../components/common/toasts';
import { updateMediaCaption } from '../../../database/repositories/mediaAssets';
import { updateTrip } from '../../../database/repositories/trips';
import { mediaAssets, type MediaAsset } from '../../../database/schema/mediaAssets';
import { trips } from '../../../database/schema/trips';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';

export function useSaveCaption(): DatabaseMutation<Pick<MediaAsset, 'id' | 'tripId' | 'caption'>> {
  return useLimitedMutation({
    operation: 'saveCaption',
    tables: [mediaAssets],
    write(transaction, { id, tripId, caption }, guard) {
      guard.assertTripEditable(tripId);
      updateMediaCaption(transaction, id, caption);
    },
  });
}

export function useSetTripCover(): DatabaseMutation<MediaAsset> {
  const { clock } = useServices();
  return useLimitedMutation({
    operation: 'setTripCover',
    tables: [trips],
    write(transaction, { id, tripId }, guard) {
      guard.assertTripEditable(tripId);
      updateTrip(transaction, tripId, { coverMediaId: id, updatedAt: clock.getNow() });
    },
    onWritten: () => showToast({ type: 'success', message: 'Trip cover changed' }),
  });
}
