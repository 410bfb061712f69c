import { useImperativeHandle, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, CameraDevice, ViewfinderProps } from '../camera';

function Viewfinder({ ref, position, onError }: ViewfinderProps): ReactNode {
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto(flashMode) {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return filePath;
    },
  }));

  return (
    <CameraView
      isActive
      device={position}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
  async listDevices() {
    const devices: CameraDevice[] = [];
    for (const position of ['back', 'front'] as const) {
      const device = await getDefaultCameraDevice(position);
      if (device) {
        devices.push({ position, hasFlash: device.hasFlash });
      }
    }
    return devices;
  },
  Viewfinder,
};
