import { buildElement, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import { createStroke } from '../createElements';
import { createDocument, listElements } from '../document';
import { ORIGIN } from '../geometry';
import { createHistory, recordEdit, stepHistory } from '../history';

function buildDot(z: number) {
  return buildElement(createStroke([ORIGIN], PEN_STYLE), z);
}

test('a new history has no step to undo', () => {
  expect(stepHistory(createHistory(createDocument([buildDot(0)])), 'undo')).toBeNull();
});

test('undoing a deletion restores the element at its z', () => {
  const dots = [0, 1, 2].map(buildDot);
  const history = recordEdit(createHistory(createDocument(dots)), {
    removed: [dots[1]],
    added: [],
  });

  expect(listElements(stepHistory(history, 'undo')!.history.document)).toEqual(dots);
});

test('an edit after undo discards the steps to redo', () => {
  const edited = recordEdit(createHistory([]), { removed: [], added: [buildDot(0)] });
  const undone = stepHistory(edited, 'undo')!.history;

  const history = recordEdit(undone, { removed: [], added: [buildDot(0)] });

  expect(stepHistory(history, 'redo')).toBeNull();
});

test('adding to a page of 5,000 elements replaces one chunk', () => {
  const document = createDocument(Array.from({ length: 5000 }, (_, z) => buildDot(z)));

  const history = recordEdit(createHistory(document), { removed: [], added: [buildDot(5000)] });

  expect(history.document.filter(chunk => !document.includes(chunk))).toHaveLength(1);
});
