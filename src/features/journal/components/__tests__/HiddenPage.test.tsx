import { render } from '@testing-library/react-native';
import { buildCanvas, buildTrip } from '../../../../../dev/fixtures/records';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { readCanvasContent } from '../../canvas/canvasContent';
import { HiddenPage } from '../HiddenPage';

afterEach(() => {
  jest.useRealTimers();
});

test('times out when the page is never laid out', async () => {
  const canvas = buildCanvas();
  const { database } = await createTestServices({ trips: [buildTrip()], canvases: [canvas] });
  const content = readCanvasContent(database, canvas.id);
  const onFailure = jest.fn();
  jest.useFakeTimers();
  render(<HiddenPage content={content} widthPx={1440} onReady={() => {}} onFailure={onFailure} />);

  jest.advanceTimersByTime(20_000);

  expect(onFailure).toHaveBeenCalledWith(new Error('the page did not render within 20000 ms'));
});
