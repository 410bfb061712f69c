import { useEffect, useState, type ReactNode } from 'react';
import { useToday } from '../../../hooks/useClock';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import { useCoverPhotoPicker } from '../hooks/useCoverPhotoPicker';
import { useSaveTrip } from '../hooks/useSaveTrip';
import { useStartDateShiftOffer } from '../hooks/useStartDateShiftOffer';
import { useOptionalTrip } from '../hooks/useTripQueries';
import {
  buildNewTripValues,
  convertToTripFormValues,
  type TripFormValues,
} from '../utils/tripForm';
import { TripEditorScreenView } from './TripEditorScreen.view';

export function TripEditorScreen({ navigation, route }: RootScreenProps<'TripEditor'>): ReactNode {
  const { createId } = useServices();
  const isNewTrip = route.params.tripId === undefined;
  // The id is fixed when the screen opens, so a double tap on Save cannot create two trips.
  const [tripId] = useState(() => route.params.tripId ?? createId());
  const trip = useOptionalTrip(tripId);
  const today = useToday();
  const isReadOnly = useIsTripReadOnly(tripId);
  const saveTrip = useSaveTrip(tripId);
  const { pickedPhoto, isPicking, pickPhoto } = useCoverPhotoPicker(tripId);
  const offerShift = useStartDateShiftOffer(tripId);
  const promptUpgrade = useUpgradePrompt();
  const [isDirty, setIsDirty] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  useDiscardPrompt(isDirty && !isSaved);

  // Leaving waits for the render that turns the discard prompt off.
  useEffect(() => {
    if (isSaved && isNewTrip) {
      navigation.replace('Trip', { tripId });
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [isNewTrip, isSaved, navigation, tripId]);

  function handleSave(values: TripFormValues): void {
    saveTrip({ values, pickedPhoto }, async () => {
      await offerShift(trip ?? values, values);
      setIsSaved(true);
    });
  }

  return (
    <TripEditorScreenView
      title={isNewTrip ? 'New trip' : 'Edit trip'}
      initialValues={trip ? convertToTripFormValues(trip) : buildNewTripValues(today)}
      isPickingPhoto={isPicking}
      onPickPhoto={pickPhoto}
      isReadOnly={isReadOnly}
      onDirtyChange={setIsDirty}
      onSave={handleSave}
      onUpgrade={() => promptUpgrade({ limit: 'activeTrips', tripId })}
      onClose={() => navigation.goBack()}
    />
  );
}
