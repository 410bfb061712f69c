import { buildElement, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import { buildMediaAsset } from '../../../../../../dev/fixtures/records';
import { createImage, createLine, createLinedPanel, createStroke } from '../createElements';
import { findElementAt, findElementsInBox, findErasedElements } from '../hitTesting';
import { IDENTITY_TRANSFORM, transformElement } from '../transform';

const CENTER = { x: 100, y: 100 };
const DIAGONAL = buildElement(
  createStroke(
    [
      { x: 50, y: 50 },
      { x: 150, y: 150 },
    ],
    PEN_STYLE,
  ),
  0,
);
const PHOTO = buildElement(createImage(buildMediaAsset(), CENTER, 160), 1);

test('finds ink above a photo that was added later', () => {
  expect(findElementAt([DIAGONAL, PHOTO], CENTER, 10)).toBe(DIAGONAL);
});

test('misses a stroke at an empty corner of its bounds', () => {
  expect(findElementAt([DIAGONAL], { x: 145, y: 55 }, 10)).toBeUndefined();
});

test('finds a stroke where it lies after scaling and rotation', () => {
  const stroke = transformElement(DIAGONAL, {
    ...IDENTITY_TRANSFORM,
    pivot: CENTER,
    scale: 2,
    rotation: 90,
  });

  expect(findElementAt([stroke], { x: 190, y: 10 }, 0)).toBe(stroke);
});

test.each([
  [{ x: 100, y: 190 }, true],
  [{ x: 190, y: 100 }, false],
])('respects the rotation of a frame at %j', (point, isHit) => {
  const panel = buildElement({
    ...createLinedPanel({ x: 0, y: 80, width: 200, height: 40 }),
    rotation: 90,
  });

  expect(findElementAt([panel], point, 0) === panel).toBe(isHit);
});

test('prefers a direct hit to a higher element nearby', () => {
  const nearbyStroke = { ...DIAGONAL, x: DIAGONAL.x + 8, z: 2 };

  expect(findElementAt([DIAGONAL, nearbyStroke], CENTER, 10)).toBe(DIAGONAL);
});

test('a box takes a stroke by its end, but not a photo by its corner', () => {
  expect(findElementsInBox([DIAGONAL, PHOTO], { x: 0, y: 0, width: 60, height: 60 })).toEqual([
    DIAGONAL,
  ]);
});

test('a fast eraser finds the strokes and ruler lines between two touches, and no photo', () => {
  const line = buildElement(createLine('rulerLine', { x: 30, y: 0 }, { x: 30, y: 200 }, PEN_STYLE));

  const erased = findErasedElements(
    [DIAGONAL, PHOTO, line],
    { x: 0, y: 100 },
    { x: 300, y: 100 },
    5,
  );

  expect(erased).toEqual([DIAGONAL, line]);
});
