import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../../dev/testing/renderApp';
import { OverlayHost } from '../../../components/modals/Overlay';
import { ServicesContext } from '../../ServicesContext';
import { DateTimePicker } from '../DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(platform, mode, value, minimumDate) {
  jest.replaceProperty(Platform, 'OS', platform);
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ServicesContext value={{ clock: { getTimeZone: () => 'America/Los_Angeles' } }}>
      <DateTimePicker
        mode={mode}
        title="Pick"
        value={value}
        minimumDate={minimumDate}
        {...callbacks}
      />
    </ServicesContext>,
    { wrapper: OverlayHost },
  );
  return callbacks;
}

test('on Android, returns the picked day in the device’s zone', () => {
  const { onConfirm } = renderPicker('android', 'date', '2027-08-11');
  const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;

  onValueChange({}, new Date('2027-08-27T23:45-07:00'));

  expect(onConfirm).toHaveBeenCalledWith('2027-08-27');
});

test('on Android, the minimum is midnight in the device’s zone', () => {
  renderPicker('android', 'date', '2027-08-11', '2027-08-09');

  expect(DateTimePickerAndroid.open.mock.lastCall[0]).toMatchObject({
    minimumDate: new Date('2027-08-09T00:00-07:00'),
    timeZoneName: 'America/Los_Angeles',
  });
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
