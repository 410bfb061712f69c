import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../../dev/testing/renderApp';
import { OverlayHost } from '../../../components/modals/Overlay';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform, mode, value) {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<DateTimePicker mode={mode} title="Pick" value={value} {...callbacks} />, {
    wrapper: OverlayHost,
  });
  return callbacks;
}

test('on Android, returns the picked day in the zone that the picker shows', () => {
  const { onConfirm } = renderPicker('android', 'date', '2027-08-11');
  const [{ onValueChange, timeZoneName }] = DateTimePickerAndroid.open.mock.lastCall;

  onValueChange({}, new Date(`27 Aug 2027 00:15 ${timeZoneName}`));

  expect(onConfirm).toHaveBeenCalledWith('2027-08-27');
});

test('on Android, cancels when the dialog is dismissed', () => {
  const { onCancel } = renderPicker('android', 'date', '2027-08-11');

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('on iOS, returns the last wheel position once, on Done', async () => {
  const { onConfirm } = renderPicker('ios', 'time', '08:00');
  act(() => NativePicker.mock.lastCall[0].onValueChange({}, new Date('2000-01-01T23:59Z')));

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([['23:59']]);
});
