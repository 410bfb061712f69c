import { launchImageLibrary } from 'react-native-image-picker';
import { photoLibrary } from '../photoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the decoded path of the picked photo', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///app%20cache/photo.jpg' }] });

  expect(await photoLibrary.pickPhoto(2560)).toBe('/app cache/photo.jpg');
});

test('passes the options that make iOS convert HEIC to JPEG', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoLibrary.pickPhoto(2560);

  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ quality: 0.9, assetRepresentationMode: 'compatible' }),
  );
});

test('returns null when the picker is cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await photoLibrary.pickPhoto(2560)).toBeNull();
});

test('rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });

  await expect(photoLibrary.pickPhoto(2560)).rejects.toThrow('Unsupported file type');
});
