import { layoutPins, type ProjectedPin } from '../layoutPins';
import type { PinAppearance } from '../pin';

function measurePin({ name }: PinAppearance) {
  return { width: name === null ? 30 : 120, height: 40 };
}

function buildPin(x: number, y = 0, isHighlighted = false): ProjectedPin {
  return {
    x,
    y,
    lat: 0,
    lon: 0,
    selection: { type: 'waypoint', id: `${x},${y}` },
    appearance: { badge: 1, name: 'Camp', color: 'blue', isHighlighted },
  };
}

function listNames(candidates: ProjectedPin[]) {
  return layoutPins(candidates, measurePin).pins.map(pin => pin.appearance.name);
}

test('names pins that have room side by side or one above the other', () => {
  expect(listNames([buildPin(0), buildPin(120), buildPin(0, 50)])).toEqual([
    'Camp',
    'Camp',
    'Camp',
  ]);
});

test('shows numbers only where names would overlap', () => {
  expect(listNames([buildPin(0), buildPin(50)])).toEqual([null, null]);
});

test('gives the room for one name to the more important pin', () => {
  expect(listNames([buildPin(0), buildPin(80)])).toEqual(['Camp', null]);
});

test('drops the name of a highlighted pin that would cover its neighbour', () => {
  expect(listNames([buildPin(0, 0, true), buildPin(50)])).toEqual([null, null]);
});

test('drops a name that would cover the dot of the pin above it', () => {
  const [, lowerName] = listNames([buildPin(0), buildPin(50, 42)]);

  expect(lowerName).toBeNull();
});

test('draws a pin that has no room for its number as a dot', () => {
  const { pins, dots } = layoutPins([buildPin(0), buildPin(20)], measurePin);

  expect([pins.length, dots.length]).toEqual([1, 2]);
});

test('leaves the line visible between the numbers of 3,000 waypoints', () => {
  const candidates = Array.from({ length: 3000 }, (_, index) => buildPin(index / 10));

  expect(layoutPins(candidates, measurePin).pins.map(pin => pin.x)).toEqual([0, 80, 160, 240]);
});
