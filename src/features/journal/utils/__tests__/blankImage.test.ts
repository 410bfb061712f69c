import { buildPixels, buildQuadrantPixels } from '../../../../../dev/fixtures/testImages';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { isBlankImage } from '../blankImage';

function buildUniformPixels(color: number[]) {
  return buildPixels({ width: 4, height: 6 }, () => color);
}

test.each([
  ['a transparent image', true, buildUniformPixels([0, 0, 0, 0])],
  ['a white image', true, buildUniformPixels([255, 255, 255])],
  ['a page of empty paper', false, buildUniformPixels([255, 252, 245])],
  [
    'empty paper in BGRA order',
    false,
    { ...buildUniformPixels([245, 252, 255]), channelOrder: 'BGRA' },
  ],
  ['an image with content', false, buildQuadrantPixels()],
])('for %s returns %s', async (_description, expected, pixels) => {
  const { imageProcessor } = await createTestServices();

  expect(await isBlankImage(await imageProcessor.createBitmap(pixels))).toBe(expected);
});
