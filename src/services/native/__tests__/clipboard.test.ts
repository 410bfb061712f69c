import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  jest.requireActual('@react-native-clipboard/clipboard/jest/clipboard-mock.js'),
);

test('puts the text on the clipboard', () => {
  clipboard.copyText('46.93830, -121.86210');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('46.93830, -121.86210');
});
