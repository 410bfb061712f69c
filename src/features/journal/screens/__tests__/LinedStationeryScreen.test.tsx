import Slider from '@react-native-community/slider';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { buildLinedPanelRow } from '../../../../../dev/fixtures/journalRecords';
import { buildCanvas, buildTrip, TRIP_ID } from '../../../../../dev/fixtures/records';
import type { Seed } from '../../../../../dev/fixtures/seed';
import {
  pressButton,
  pressControl,
  renderApp,
  runAndFlush,
} from '../../../../../dev/testing/renderApp';
import { listCanvases } from '../../../../database/repositories/canvases';
import { getLinedSettings } from '../../../../database/repositories/linedSettings';
import { canvasColors } from '../../../../theme/tokens';

const { green, violet } = canvasColors.panelLines;

async function openStationery(seed?: Seed) {
  const services = await renderApp({ entitlement: 'basic', ...seed });
  await pressButton('Settings');
  await pressButton(/^Lined stationery/);
  return services;
}

function sendSliderEvent(
  name: string,
  eventName: 'onValueChange' | 'onSlidingComplete',
  value: number,
) {
  const slider = within(screen.getByRole('adjustable', { name })).UNSAFE_getByType(Slider);
  return runAndFlush(() => slider.props[eventName](value));
}

function adjustSlider(name: string, actionName: 'increment' | 'decrement') {
  const slider = screen.getByRole('adjustable', { name });
  return runAndFlush(() =>
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

test('saves all five settings', async () => {
  const { database } = await openStationery();

  await sendSliderEvent('Line spacing', 'onSlidingComplete', 48);
  await sendSliderEvent('Line thickness', 'onSlidingComplete', 2.5);
  await pressControl('radio', 'Line colour, green');
  await pressControl('switch', 'Alternate colour');
  await pressControl('radio', 'Second colour, violet');

  expect(getLinedSettings(database)).toMatchObject({
    spacing: 48,
    thickness: 2.5,
    primaryColor: green,
    alternate: true,
    secondColor: violet,
  });
});

test('previews a drag without writing', async () => {
  const { database } = await openStationery();

  await sendSliderEvent('Line thickness', 'onValueChange', 3);

  expect(screen.getAllByTestId('panel-line')[0]).toHaveStyle({ height: 3 });
  expect(getLinedSettings(database).thickness).toBe(1);
});

test('a screen reader adjusts a slider by one step, within its range', async () => {
  const { database } = await openStationery();

  await adjustSlider('Line thickness', 'decrement');
  await adjustSlider('Line thickness', 'decrement');

  expect(getLinedSettings(database).thickness).toBe(0.5);
});

test('increments the revision of only the canvases with a lined panel', async () => {
  const canvases = [buildCanvas({ createdAt: 1 }), buildCanvas({ createdAt: 2 })];
  const { database } = await openStationery({
    trips: [buildTrip()],
    canvases,
    canvasElements: [buildLinedPanelRow(canvases[0])],
  });

  await pressControl('switch', 'Alternate colour');

  expect(listCanvases(database, TRIP_ID).map(canvas => canvas.revision)).toEqual([1, 0]);
});

test('is read-only on Free', async () => {
  await openStationery({ entitlement: 'free' });

  expect(screen.getByRole('switch', { name: 'Alternate colour' })).toBeDisabled();
});
