import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { documentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(async () => [{ uri: 'content://downloads/7', name: 'gear.csv', size: 12 }]),
}));

test('returns null when the picker is cancelled', async () => {
  pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('returns the decoded path of the local copy', async () => {
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///app%20cache/picked-document' },
  ]);
  const document = await documentPicker.pickDocument();

  expect(await document.copyToCache()).toBe('/app cache/picked-document');
});

test('rejects when the library resolves with a failed copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);
  const document = await documentPicker.pickDocument();

  await expect(document.copyToCache()).rejects.toThrow('No space left');
});
