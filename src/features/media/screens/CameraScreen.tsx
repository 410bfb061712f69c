import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useErrorToast } from '../../../hooks/useErrorToast';
import type { RootScreenProps } from '../../../navigation/types';
import type { ViewfinderHandle, PhotoSource } from '../../../services/camera';
import { useServices } from '../../../services/ServicesContext';
import { useCamera } from '../hooks/useCamera';
import { MAX_PHOTO_LENGTH_PX } from '../utils/photoProcessing';
import { CameraScreenView } from './CameraScreen.view';

const FAILURES = {
  camera: { operation: 'capturePhoto', message: 'Couldn’t take the photo. Try again.' },
  library: { operation: 'pickPhoto', message: 'Couldn’t open that photo from your library.' },
};

export function CameraScreen({ navigation, route }: RootScreenProps<'Camera'>): ReactNode {
  const { tripId } = route.params;
  const { camera, links, photoLibrary } = useServices();
  const { status, device, flashMode, ...controls } = useCamera();
  const isFocused = useIsFocused();
  const showErrorToast = useErrorToast();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async (source: PhotoSource) =>
      source === 'camera'
        ? viewfinderRef.current?.capturePhoto(flashMode ?? 'off')
        : photoLibrary.pickPhoto(MAX_PHOTO_LENGTH_PX),
  });

  function acquirePhoto(source: PhotoSource): void {
    mutate(source, {
      onSuccess(path) {
        if (path) {
          navigation.navigate('PhotoFilter', { tripId, source, path });
        }
      },
      onError: error => showErrorToast(error, FAILURES[source]),
    });
  }

  return (
    <CameraScreenView
      status={status}
      viewfinder={
        isFocused &&
        device && (
          <camera.Viewfinder
            ref={viewfinderRef}
            position={device.position}
            onError={controls.handleFailure}
          />
        )
      }
      flashMode={flashMode}
      hasSecondDevice={controls.hasSecondDevice}
      isBusy={isPending}
      onCapture={() => acquirePhoto('camera')}
      onOpenLibrary={() => acquirePhoto('library')}
      onSwitchDevice={controls.switchDevice}
      onCycleFlashMode={controls.cycleFlashMode}
      onOpenSettings={() => links.openAppSettings()}
      onRetry={controls.restartCamera}
      onClose={() => navigation.goBack()}
    />
  );
}
