import { useImperativeHandle } from 'react';
import type { Camera, CameraPosition, FlashMode, ViewfinderProps } from '../../src/services/camera';
import { encodeJpeg } from '../fixtures/jpegCodec';
import { buildQuadrantPixels } from '../fixtures/testImages';
import { getPermission, requestPermission, type FakeDevice } from './fakeDevice';
import type { FakeFiles } from './fakeFiles';
import { writeSystemFile } from './writeSystemFile';

export interface FakeCamera extends Camera {
  /** The settings of each photo taken so far. */
  captures: { position: CameraPosition; flashMode: FlashMode }[];
}

export function createFakeCamera(device: FakeDevice, files: FakeFiles): FakeCamera {
  function Viewfinder({ ref, position }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({
      async capturePhoto(flashMode) {
        camera.captures.push({ position, flashMode });
        return writeSystemFile(files, encodeJpeg(buildQuadrantPixels()));
      },
    }));
    return null;
  }

  const camera: FakeCamera = {
    captures: [],
    hasPermission: () => getPermission(device, 'camera') === 'granted',
    requestPermission: async () => requestPermission(device, 'camera') === 'granted',
    listDevices: async () => [
      { position: 'back', hasFlash: true },
      { position: 'front', hasFlash: false },
    ],
    Viewfinder,
  };
  return camera;
}
