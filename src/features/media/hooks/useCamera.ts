import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Camera, CameraDevice, FlashMode } from '../../../services/camera';
import { useServices } from '../../../services/ServicesContext';

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'missing' | 'failed';

const NEXT_FLASH_MODES: Record<FlashMode, FlashMode> = { off: 'auto', auto: 'on', on: 'off' };

interface CameraControls {
  status: CameraStatus;
  device: CameraDevice | undefined;
  /** Null when the current device has no flash. */
  flashMode: FlashMode | null;
  hasSecondDevice: boolean;
  switchDevice(): void;
  cycleFlashMode(): void;
  handleFailure(error: Error): void;
  restartCamera(): void;
}

/** Returns null when the permission is denied. */
async function requestDevices(camera: Camera): Promise<CameraDevice[] | null> {
  const hasPermission = camera.hasPermission() || (await camera.requestPermission());
  return hasPermission ? camera.listDevices() : null;
}

function getStatus(devices: CameraDevice[] | null | undefined): CameraStatus {
  if (devices === undefined) {
    return 'starting';
  }
  if (devices === null) {
    return 'denied';
  }
  return devices.length === 0 ? 'missing' : 'ready';
}

/** Asks for the camera permission, and holds the chosen device and flash mode. */
export function useCamera(): CameraControls {
  const { camera, crashReporter, lifecycle } = useServices();
  const [deviceIndex, setDeviceIndex] = useState(0);
  const [flashMode, setFlashMode] = useState<FlashMode>('off');
  const [hasFailed, setHasFailed] = useState(false);
  const {
    data: devices,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['cameraDevices'],
    queryFn: () => requestDevices(camera),
    gcTime: 0,
  });
  const device = devices?.[deviceIndex];

  // The hiker may come back from the system settings. Android's permission prompt also ends with a
  // return to the foreground, so this must not prompt again.
  useEffect(
    () =>
      lifecycle.addForegroundListener(() => {
        if (camera.hasPermission()) {
          refetch();
        }
      }),
    [camera, lifecycle, refetch],
  );

  return {
    status: hasFailed || isError ? 'failed' : getStatus(devices),
    device,
    flashMode: device?.hasFlash ? flashMode : null,
    hasSecondDevice: devices?.[1] !== undefined,
    switchDevice: () => setDeviceIndex(1 - deviceIndex),
    cycleFlashMode: () => setFlashMode(NEXT_FLASH_MODES[flashMode]),
    handleFailure(error) {
      crashReporter.reportError(error, 'runCamera');
      setHasFailed(true);
    },
    restartCamera() {
      setHasFailed(false);
      refetch();
    },
  };
}
