import { buildElement } from '../../../../../../dev/fixtures/canvasElements';
import { buildMediaAsset } from '../../../../../../dev/fixtures/records';
import { createImage, createLinedPanel } from '../createElements';
import { createTextFormSchema, setElementText } from '../elementText';
import { PAGE_RECT } from '../geometry';

const LINE_SPACING = 32;
const PANEL = buildElement(createLinedPanel({ x: 20, y: 350, width: 200, height: 176 }));
const SENTENCE = 'The river was cold. ';

test.each([10, 25])('a panel with %d sentences grows and stays on the page', sentenceCount => {
  const panel = setElementText(PANEL, SENTENCE.repeat(sentenceCount), LINE_SPACING);

  expect(panel.height).toBeGreaterThan(PANEL.height);
  expect(panel.y + panel.height).toBeLessThanOrEqual(PAGE_RECT.height);
});

test('a caption extends the frame downwards', () => {
  const image = buildElement(createImage(buildMediaAsset(), { x: 150, y: 150 }, 200));

  const captioned = setElementText(image, '17 km today', LINE_SPACING);

  expect(captioned.y).toBeCloseTo(image.y);
  expect(captioned.height).toBeGreaterThan(image.height);
});

test.each([
  [60, 'This is more than one page holds. Move the end to another page.'],
  [50_000, 'Use at most 3000 characters'],
])('a story of %d sentences is refused', (sentenceCount, expectedMessage) => {
  const result = createTextFormSchema(PANEL, LINE_SPACING).safeParse({
    text: SENTENCE.repeat(sentenceCount),
  });

  expect(result.error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});
