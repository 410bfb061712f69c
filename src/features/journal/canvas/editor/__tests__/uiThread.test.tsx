import { render, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { Profiler } from 'react';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { App } from '../../../../../../App';
import {
  buildElementRows,
  buildHandwrittenStrokes,
  PEN_STYLE,
  sampleLine,
} from '../../../../../../dev/fixtures/canvasElements';
import { createRandom } from '../../../../../../dev/fixtures/createRandom';
import { buildTrip } from '../../../../../../dev/fixtures/records';
import {
  CANVAS,
  dragBetween,
  fireTouches,
  openCanvas,
  pressAlong,
  queryPageByTestId,
  renderEditor,
  runTouches,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import { createTestServices } from '../../../../../../dev/testing/createTestServices';
import { openTrip } from '../../../../../../dev/testing/renderApp';
import { createStar, createText } from '../../model/createElements';
import { getRulerAngle } from '../../model/toolDrags';
import { transformPoint } from '../../model/transform';

const STAR_CENTER = { x: 50, y: 50 };
const END = { x: 200, y: 400 };
const DRAFTS = [
  ...buildHandwrittenStrokes(200, createRandom(1)),
  createText({ x: 250, y: 20 }, 'Fog', { color: PEN_STYLE.color, fontSize: 20 }),
  createStar(STAR_CENTER, 10, PEN_STYLE.color),
];

/** The Babel plugin records on each worklet the values that it captured when it was created. */
interface Worklet {
  __closure?: Record<string, unknown>;
}

/** Lists what `worklet` could not call on the UI thread: plain functions, and ones defined too late. */
function listUncallableNames(worklet: Worklet, name: string): string[] {
  if (!worklet?.__closure) {
    return [name];
  }
  return Object.entries(worklet.__closure)
    .filter(([, value]) => typeof value === 'function' || value === undefined)
    .flatMap(([capturedName, value]) => listUncallableNames(value as Worklet, capturedName));
}

test('the gesture calls only worklets, apart from the handlers that it schedules', async () => {
  await renderEditor();
  const { onTouchesDown, onTouchesMove, onTouchesUp, onTouchesCancelled } =
    getByGestureTestId('canvas').handlers;
  const entryPoints = {
    onTouchesDown,
    onTouchesMove,
    onTouchesUp,
    onTouchesCancelled,
    getRulerAngle,
    transformPoint,
  };

  const names = listUncallableNames({ __closure: entryPoints }, 'entryPoints');

  expect(new Set(names)).toEqual(
    new Set([
      'scheduleOnRN',
      'onSelectionDragBegin',
      'onErase',
      'onDragFinish',
      'onDragCancel',
      'onViewportChange',
    ]),
  );
});

test.each(['Pen', 'Eraser', 'Ruler', 'Select'])(
  'a pointer move with %s causes no React render',
  async toolName => {
    const onRender = jest.fn();
    const services = await createTestServices({
      trips: [buildTrip()],
      canvases: [CANVAS],
      canvasElements: buildElementRows(CANVAS.id, DRAFTS),
    });
    render(
      <Profiler id="app" onRender={onRender}>
        <App services={services} />
      </Profiler>,
    );
    await openTrip('Journal');
    await openCanvas();
    await selectOption('Text');
    await selectOption(toolName);
    const points = sampleLine(STAR_CENTER, END, 20);
    await runTouches(() => pressAlong(points.slice(0, 2)));
    onRender.mockClear();

    await runTouches(() => points.slice(2).forEach(point => fireTouches('Move', point)));

    expect(onRender).not.toHaveBeenCalled();
  },
);

test('dragging a selection renders no unselected element again', async () => {
  await renderEditor(DRAFTS);
  await selectOption('Select');
  const listUnselectedProps = () =>
    [screen.getByText('Fog'), ...queryPageByTestId('ink').slice(0, -1)].map(view => view.props);
  const propsBeforeDrag = listUnselectedProps();

  await dragBetween(STAR_CENTER, END);

  expect(listUnselectedProps().filter(props => !propsBeforeDrag.includes(props))).toEqual([]);
});

test('committing a stroke renders no other ink again', async () => {
  await renderEditor(DRAFTS);
  await tapAt(END);
  const listInkProps = () => queryPageByTestId('ink').map(path => path.props);
  const initialProps = listInkProps();

  await dragBetween(STAR_CENTER, END);

  expect(listInkProps().filter(props => initialProps.includes(props))).toHaveLength(
    initialProps.length,
  );
});

test('committing a stroke writes its row and the revision', async () => {
  const { database } = await renderEditor(DRAFTS);
  const countChangedRows = () => database.values<[number]>(sql`SELECT total_changes()`)[0][0];
  const initialCount = countChangedRows();

  await dragBetween(STAR_CENTER, END);

  expect(countChangedRows() - initialCount).toBe(2);
});
