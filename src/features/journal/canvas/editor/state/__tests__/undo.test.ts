import fc from 'fast-check';
import {
  buildElementRows,
  buildHandwrittenStrokes,
} from '../../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../../dev/fixtures/createRandom';
import {
  buildCanvas,
  buildMediaAsset,
  buildTrip,
  NOW,
} from '../../../../../../../dev/fixtures/records';
import { createTestServices } from '../../../../../../../dev/testing/createTestServices';
import { canvasColors } from '../../../../../../theme/tokens';
import { readElements, writeEdits } from '../../../canvasContent';
import { compareByZ } from '../../../model/document';
import { moveDrag, startDrag, type Tool } from '../../../model/drag';
import type { CanvasElement } from '../../../model/elements';
import { isTextual } from '../../../model/elementText';
import type { Point } from '../../../model/geometry';
import { getSelectionGeometry } from '../../../model/selection';
import { SIZE_NAMES } from '../../../model/styles';
import { beginSelectionDrag, commitDrag } from '../dragCommands';
import { applyHistoryStep } from '../editCommands';
import { createEditorStore, listPageElements, type Editor } from '../editor';
import { insertImage, insertLinedPanel } from '../insertCommands';
import {
  deleteSelection,
  duplicateSelection,
  reorderSelection,
  toggleBorder,
} from '../selectionCommands';
import { applyColor, applySize, getToolStyle, selectTool } from '../styleCommands';
import { saveText } from '../textCommands';

type Command = (editor: Editor) => void;

function getGeometry({ store }: Editor) {
  return getSelectionGeometry(store.getState().selection, 1);
}

function runDrag(editor: Editor, start: Point, end: Point) {
  const state = editor.store.getState();
  const context = {
    tool: state.tool,
    style: getToolStyle(state, editor.canvas),
    selection: getGeometry(editor),
  };
  const drag = moveDrag(startDrag(context, start, 1), end);
  if (state.tool === 'select') {
    beginSelectionDrag(editor, drag);
  }
  commitDrag(editor, drag);
}

const point = fc.record({ x: fc.nat(360), y: fc.nat(540) }, { noNullPrototype: true });
const tool = fc.constantFrom<Tool>('select', 'pen', 'ruler', 'arrow', 'callout', 'star');

const command = fc.oneof<fc.Arbitrary<Command>[]>(
  fc.tuple(tool, point, point).map(([name, start, end]) => editor => {
    selectTool(editor, name);
    runDrag(editor, start, end);
  }),
  fc.tuple(fc.nat(), point).map(([handleIndex, end]) => editor => {
    const handles = getGeometry(editor)?.handles ?? [];
    runDrag(editor, handles[handleIndex % handles.length]?.point ?? end, end);
  }),
  fc.string().map(
    text => editor =>
      editor.store
        .getState()
        .selection.filter(isTextual)
        .forEach(element => saveText(editor, element, text)),
  ),
  fc.constantFrom<Command>(
    toggleBorder,
    editor => applyColor(editor, canvasColors.inks.rust),
    ...SIZE_NAMES.map(size => (editor: Editor) => applySize(editor, size)),
  ),
  fc.constantFrom<Command>(insertLinedPanel, editor => insertImage(editor, buildMediaAsset())),
  fc.constantFrom<Command>(
    deleteSelection,
    duplicateSelection,
    editor => reorderSelection(editor, 'forward'),
    editor => reorderSelection(editor, 'backward'),
  ),
  fc.constantFrom('undo', 'redo').map(direction => editor => applyHistoryStep(editor, direction)),
);
const commands = fc.array(command, { minLength: 5, maxLength: 30 });

async function openEditor() {
  const canvas = buildCanvas();
  // Two strokes short of a full chunk, so that edits cross into the next one.
  const canvasElements = buildElementRows(canvas.id, buildHandwrittenStrokes(62, createRandom(1)));
  const { database, createId } = await createTestServices({
    trips: [buildTrip()],
    canvases: [canvas],
    canvasElements,
  });
  const readSavedElements = () => readElements(database, canvas.id).elements.sort(compareByZ);
  const editor: Editor = {
    store: createEditorStore(canvas, readSavedElements()),
    canvas,
    lineSpacing: 32,
    isReadOnly: false,
    hasLinedPanelAccess: true,
    createId,
    saveEdits(edits) {
      writeEdits(database, canvas.id, edits, NOW);
      return true;
    },
    promptPanelUpgrade() {},
    openLinedStationery() {},
  };
  // Storage turns -0 into 0, and so does JSON.
  const normalizeZeros = (elements: CanvasElement[]) => JSON.parse(JSON.stringify(elements));
  const readPage = () => ({
    inMemory: normalizeZeros(listPageElements(editor)),
    inDatabase: normalizeZeros(readSavedElements()),
  });
  return { editor, readPage };
}

function applySteps(editor: Editor, direction: 'undo' | 'redo', stepCount: number) {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    applyHistoryStep(editor, direction);
  }
}

function checkSequences(checkSequence: (sequence: Command[]) => Promise<void>) {
  return fc.assert(fc.asyncProperty(commands, checkSequence), { seed: 5, numRuns: 50 });
}

test('the database holds the page on screen after any sequence of edits', () =>
  checkSequences(async sequence => {
    const { editor, readPage } = await openEditor();

    sequence.forEach(runCommand => runCommand(editor));

    const { inMemory, inDatabase } = readPage();
    expect(inDatabase).toEqual(inMemory);
  }));

test('undoing any sequence of edits restores the page, in memory and in the database', () =>
  checkSequences(async sequence => {
    const { editor, readPage } = await openEditor();
    const originalPage = readPage();
    sequence.forEach(runCommand => runCommand(editor));

    applySteps(editor, 'undo', editor.store.getState().history.undo.length);

    expect(readPage()).toEqual(originalPage);
  }));

test('redoing every undone edit restores the edited page', () =>
  checkSequences(async sequence => {
    const { editor, readPage } = await openEditor();
    sequence.forEach(runCommand => runCommand(editor));
    const editedPage = readPage();
    const stepCount = editor.store.getState().history.undo.length;
    applySteps(editor, 'undo', stepCount);

    applySteps(editor, 'redo', stepCount);

    expect(readPage()).toEqual(editedPage);
  }));
