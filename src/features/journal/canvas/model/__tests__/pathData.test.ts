import { getPolylinePath } from '../pathData';

test('formats every point of a long polyline with two decimals', () => {
  const points = Array.from({ length: 400 }, () => ({ x: 10.256, y: 20.5 }));

  const formattedPoints = getPolylinePath(points).slice(1).split('L');

  expect(new Set(formattedPoints)).toEqual(new Set(['10.26 20.5']));
});
