import { buildElement, PEN_STYLE } from '../../../../../../dev/fixtures/canvasElements';
import { canvasColors } from '../../../../../theme/tokens';
import { createStroke } from '../../model/createElements';
import type { ElementDraft } from '../../model/elements';
import { batchInkPaths, getInkPaths } from '../inkPaths';

const { graphite, rust } = canvasColors.inks;

function buildDot(x: number, style = {}) {
  return createStroke([{ x, y: 10 }], { ...PEN_STYLE, ...style });
}

function listBatches(drafts: ElementDraft[]) {
  return batchInkPaths(getInkPaths(drafts.map(buildElement)));
}

test('joins equal strokes into one batch per grid cell', () => {
  expect(listBatches([buildDot(10), buildDot(300), buildDot(20), buildDot(310)])).toHaveLength(2);
});

test('keeps the order of strokes in different inks', () => {
  const batches = listBatches([buildDot(10), buildDot(300, { color: rust }), buildDot(10)]);

  expect(batches.map(batch => batch.style.stroke)).toEqual([graphite, rust, graphite]);
});

test('keeps translucent strokes apart', () => {
  const dot = buildDot(10, { brush: 'highlighter' });

  expect(listBatches([dot, dot])).toHaveLength(2);
});
