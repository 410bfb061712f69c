import { useLayoutEffect, useState, type ReactNode } from 'react';
import { showToast } from '../../../components/common/toasts';
import { useDialogs, type ConfirmationOptions } from '../../../components/modals/dialogs';
import { useBackHandler } from '../../../hooks/useBackHandler';
import type { RootScreenProps } from '../../../navigation/types';
import { usePhotoDraft } from '../hooks/usePhotoDraft';
import { useSavePhoto } from '../hooks/useSavePhoto';
import { NO_FILTER } from '../utils/photoFilters';
import { PhotoFilterScreenView } from './PhotoFilterScreen.view';

/** This screen and the camera below it. */
const FLOW_SCREEN_COUNT = 2;

const DISCARD_PHOTO_CONFIRMATION: ConfirmationOptions = {
  type: 'danger',
  title: 'Discard this photo?',
  message: 'It hasn’t been saved to the trip.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
};

export function PhotoFilterScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoFilter'>): ReactNode {
  const { tripId, source, path } = route.params;
  const { confirm } = useDialogs();
  const { photo, previews, isUnreadable } = usePhotoDraft(source, path);
  const [selectedFilter, setSelectedFilter] = useState(NO_FILTER);
  const { saveFraction, savePhoto } = useSavePhoto(tripId, () => {
    showToast({ type: 'success', message: 'Photo saved to the trip' });
    closeFlow();
  });

  function closeFlow(): void {
    // A save that is retried from its toast can finish after the hiker has left.
    if (navigation.isFocused()) {
      navigation.pop(FLOW_SCREEN_COUNT);
    }
  }

  async function requestClose(): Promise<void> {
    const isOnlyCopy = source === 'camera' && !isUnreadable;
    if (saveFraction === null && (!isOnlyCopy || (await confirm(DISCARD_PHOTO_CONFIRMATION)))) {
      closeFlow();
    }
  }

  useBackHandler(requestClose);
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <PhotoFilterScreenView
      source={source}
      previews={previews}
      selectedFilter={selectedFilter}
      isLoaded={photo !== null}
      isUnreadable={isUnreadable}
      saveFraction={saveFraction}
      onSelectFilter={setSelectedFilter}
      onSave={() => photo && savePhoto(photo, selectedFilter)}
      onRetake={() => navigation.goBack()}
      onClose={requestClose}
    />
  );
}
