import { screen, waitFor } from '@testing-library/react-native';
import { decodeJpeg } from '../../../../../dev/fixtures/jpegCodec';
import { TRIP_ID } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import { getPixel } from '../../../../../dev/fixtures/testImages';
import {
  pressButton,
  pressControl,
  renderTripTab,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { listMediaAssets } from '../../../../database/repositories/mediaAssets';

async function openPhotos(seed?: Seed) {
  const services = await renderTripTab('Journal', seed);
  await pressControl('tab', /^Photos/);
  return services;
}

async function openCamera(seed?: Seed) {
  const services = await openPhotos(seed);
  await pressButton('Take photo');
  return services;
}

async function capturePhoto() {
  const services = await openCamera();
  await pressButton('Shutter');
  return services;
}

function isGrey(jpegBytes: Uint8Array) {
  const [red, green, blue] = getPixel(decodeJpeg(jpegBytes), 0, 0);
  return red === green && green === blue;
}

test('acceptance check 11: a photo saved with a filter appears in the trip with that filter', async () => {
  const { database } = await capturePhoto();

  await pressControl('radio', 'Sepia');
  await pressButton('Save to trip');

  expect(listMediaAssets(database, TRIP_ID)).toMatchObject([{ kind: 'photo', filter: 'sepia' }]);
  expect(await screen.findByRole('button', { name: 'Photo' })).toBeOnTheScreen();
});

test('the saved file has the filter in its pixels', async () => {
  const { database, files } = await capturePhoto();

  await pressControl('radio', 'Mono');
  await pressButton('Save to trip');

  const [{ localPath }] = listMediaAssets(database, TRIP_ID);
  expect(isGrey(await files.readBytes(files.getDocumentPath(localPath)))).toBe(true);
});

test('previews the chosen filter', async () => {
  const { files } = await capturePhoto();

  await pressControl('radio', 'Mono');

  const [{ uri }] = screen.getByLabelText('Preview, filter Mono').props.source;
  expect(isGrey(await files.readBytes(uri.replace('file://', '')))).toBe(true);
});

describe('while saving', () => {
  beforeEach(async () => {
    const { imageProcessor } = await capturePhoto();
    await pressControl('radio', 'Mono');
    imageProcessor.createBitmap = () => new Promise(() => {});
    await pressButton('Save to trip');
  });

  test('shows progress', () => {
    expect(screen.getByRole('progressbar', { name: 'Saving the photo' })).toBeOnTheScreen();
  });

  test('disables the save button', () => {
    expect(screen.getByRole('button', { name: 'Saving…' })).toBeDisabled();
  });
});

test('saves the photo once on Retry after the disk was full', async () => {
  const { database, files } = await capturePhoto();
  files.freeBytes = 0;
  await pressButton('Save to trip');
  files.freeBytes = Infinity;

  await pressButton('Retry');

  expect(listMediaAssets(database, TRIP_ID)).toHaveLength(1);
});

test('Retake returns to the camera', async () => {
  await capturePhoto();

  await pressButton('Retake');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('Retake removes the capture and its previews', async () => {
  const { files } = await capturePhoto();

  await pressButton('Retake');

  await waitFor(() => expect(files.entries.size).toBe(0));
});

test('asks before discarding an unsaved photo', async () => {
  await capturePhoto();

  await pressButton('Close');

  expect(screen.getByText('Discard this photo?')).toBeOnTheScreen();
});

test('never removes a file of the photo library', async () => {
  const { files, photoLibrary } = await openCamera();
  photoLibrary.enqueuePhoto();
  const libraryPaths = [...files.entries.keys()];
  await pressButton('Choose from library');

  await pressButton('Change');

  expect([...files.entries.keys()]).toEqual(libraryPaths);
});

test('captures with the chosen flash mode', async () => {
  const { camera } = await openCamera();

  await pressButton('Flash, Off');
  await pressButton('Shutter');

  expect(camera.captures).toEqual([{ position: 'back', flashMode: 'auto' }]);
});

test('turns the flash off for a camera that has none', async () => {
  const { camera } = await openCamera();
  await pressButton('Flash, Off');

  await pressButton('Flip camera');
  await pressButton('Shutter');

  expect(camera.captures).toEqual([{ position: 'front', flashMode: 'off' }]);
});

test('says so when the capture fails', async () => {
  const { files } = await openCamera();
  files.freeBytes = 0;

  await pressButton('Shutter');

  expect(screen.getByText('Couldn’t take the photo. Try again.')).toBeOnTheScreen();
});

test('saves a library photo when the permission is denied', async () => {
  const { database, photoLibrary } = await openCamera({ device: { camera: 'willDeny' } });
  photoLibrary.enqueuePhoto();

  await pressButton('Choose from library');
  await pressButton('Save to trip');

  expect(listMediaAssets(database, TRIP_ID)).toMatchObject([{ filter: null }]);
});

test('starts the camera once the permission is granted in the system settings', async () => {
  const { device, lifecycle } = await openCamera({ device: { camera: 'denied' } });
  await pressButton('Open Settings');

  await runAndFlush(() => {
    device.setState({ camera: 'granted' });
    lifecycle.enterForeground();
  });

  expect(await screen.findByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('says so when the phone has no camera', async () => {
  const { camera } = await openPhotos();
  camera.listDevices = async () => [];

  await pressButton('Take photo');

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});

test('restarts a camera that failed', async () => {
  const { camera } = await openCamera();
  const { onError } = screen.UNSAFE_getByType(camera.Viewfinder).props;
  await runAndFlush(() => onError(new Error('camera in use')));

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
});

test('explains a picked file that is not an image', async () => {
  const { photoLibrary } = await openCamera();
  photoLibrary.enqueuePhoto(Uint8Array.of(1, 2, 3));

  await pressButton('Choose from library');

  expect(await screen.findByText('Couldn’t open this photo')).toBeOnTheScreen();
});
