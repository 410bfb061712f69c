import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';
import type { ViewfinderHandle } from '../../camera';
import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  VisionCamera: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: ({ containerFormat = 'heic' } = {}) => ({
    capturePhotoToFile: async ({ flashMode }) => ({
      filePath: `/flash-${flashMode}.${containerFormat}`,
    }),
  }),
}));

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('maps the permission status %s to %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.hasPermission()).toBe(expected);
});

test('lists only the positions that have a device', async () => {
  getDefaultCameraDevice.mockImplementation(async position =>
    position === 'front' ? { hasFlash: false } : undefined,
  );

  expect(await camera.listDevices()).toEqual([{ position: 'front', hasFlash: false }]);
});

test('captures a JPEG with the given flash mode', async () => {
  const ref = createRef<ViewfinderHandle>();
  render(<camera.Viewfinder ref={ref} position="back" onError={() => {}} />);

  expect(await ref.current.capturePhoto('auto')).toBe('/flash-auto.jpeg');
});
