import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['Android', 'file:///cache/capture.png'],
  ['iOS', '/cache/capture.png'],
])('returns a plain path for the result on %s', async (_platform, result) => {
  captureRef.mockResolvedValue(result);

  expect(await viewCapture.captureView({}, 'png')).toBe('/cache/capture.png');
});

test('rejects when the view cannot be captured', async () => {
  captureRef.mockRejectedValue(new Error('No view found with reactTag: 7'));

  await expect(viewCapture.captureView({}, 'png')).rejects.toThrow('No view found');
});
