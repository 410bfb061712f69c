import { buildElement, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import { findFreeCenter, offsetCopies, reorderElements } from '../arrangement';
import { createLinedPanel, createStar } from '../createElements';
import { applyEdit, createDocument, listElements } from '../document';
import { createFrame, getCenter, hasOverlap } from '../geometry';

const SIZE = { width: 100, height: 100 };

function buildPanel(id: string, x: number, z: number) {
  return { ...createLinedPanel({ x, y: 100, ...SIZE }), id, z };
}

const PANELS = [buildPanel('bottom', 0, 0), buildPanel('apart', 250, 1), buildPanel('top', 50, 2)];

test.each([
  ['forward', PANELS[0], ['apart', 'top', 'bottom']],
  ['backward', PANELS[2], ['top', 'bottom', 'apart']],
] as const)('one step %s passes the next overlapping element', (direction, panel, expectedIds) => {
  const document = applyEdit(createDocument(PANELS), reorderElements(PANELS, [panel], direction));

  expect(listElements(document).map(element => element.id)).toEqual(expectedIds);
});

test('a panel is not reordered against ink', () => {
  const star = buildElement(createStar(getCenter(PANELS[0]), 10, PEN_STYLE.color), 1);

  expect(reorderElements([PANELS[0], star], [PANELS[0]], 'forward')).toEqual({
    removed: [],
    added: [],
  });
});

test('a copy of an element in the bottom right corner stays on the page', () => {
  const [copy] = offsetCopies([buildElement(createStar({ x: 350, y: 530 }, 10, PEN_STYLE.color))]);

  expect(getCenter(copy)).toEqual({ x: 14, y: 14 });
});

test('a new element avoids the others', () => {
  const frame = createFrame(findFreeCenter(PANELS, SIZE), SIZE);

  expect(PANELS.filter(panel => hasOverlap(panel, frame))).toEqual([]);
});
