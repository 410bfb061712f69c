import { buildPlace, buildTrailWaypoints } from '../../../../dev/fixtures/mapRecords';
import { buildPins, type PinContent } from '../pin';

const waypoints = buildTrailWaypoints(4, 2);
const places: PinContent['places'] = [{ ...buildPlace(), symbol: 'water' }];

test('puts the next waypoint first, highlighted', () => {
  const [pin] = buildPins({ waypoints, places: [], selection: null });

  expect(pin.appearance).toMatchObject({ badge: 3, name: 'Golden Lakes', isHighlighted: true });
});

test('highlights only the selection when there is one', () => {
  const pins = buildPins({ waypoints, places, selection: { type: 'place', id: 'p42' } });

  expect(pins.filter(pin => pin.appearance.isHighlighted)).toMatchObject([
    { appearance: { name: 'Blue Lake' } },
  ]);
});

test('shows a place that is not selected by its symbol alone', () => {
  const [pin] = buildPins({ waypoints, places, selection: null });

  expect(pin.appearance).toMatchObject({ badge: 'water', name: null });
});
