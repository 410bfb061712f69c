import { screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { buildMediaAsset } from '../../../../../../dev/fixtures/records';
import {
  dragBetween,
  readSavedElements,
  renderEditor,
  runPageAction,
  selectOption,
  tapAt,
} from '../../../../../../dev/testing/canvasEditor';
import { enterText, pressButton, runAndFlush } from '../../../../../../dev/testing/renderApp';
import { canvasColors } from '../../../../../theme/tokens';
import { createImage, createText } from '../../model/createElements';
import { PAGE_RECT } from '../../model/geometry';

const PHOTO = buildMediaAsset({ caption: 'Spray Park' });
const CENTER = { x: 150, y: 200 };
const IMAGE = createImage(PHOTO, CENTER, 160);
const TITLE = createText({ x: 40, y: 40 }, 'Day three', {
  color: canvasColors.inks.blue,
  fontSize: 26,
});
const TITLE_POINT = { x: 80, y: 55 };

async function renderSelectedPhoto(drafts = [IMAGE, TITLE]) {
  const services = await renderEditor(drafts, { mediaAssets: [PHOTO] });
  await selectOption('Select');
  await tapAt(CENTER);
  return services;
}

async function typeAtTitle(text: string) {
  await selectOption('Text');
  await tapAt(TITLE_POINT);
  await enterText('Text', text);
}

test.each([
  ['Photo', 'photo', 'Photo'],
  ['Map', 'mapSnapshot', 'Map snapshot'],
] as const)('%s adds the picked image with its caption', async (toolName, kind, label) => {
  await renderEditor([], { mediaAssets: [{ ...PHOTO, kind }] });
  await pressButton(toolName);

  await pressButton(`${label}, Spray Park`);

  expect(screen.getByRole('img', { name: `${label}: Spray Park` })).toBeVisible();
});

test('a very tall photo is added at the usual height', async () => {
  const services = await renderEditor([], {
    mediaAssets: [buildMediaAsset({ width: 100, height: 2560, caption: 'Falls' })],
  });

  await pressButton('Photo');
  await pressButton('Photo, Falls');

  expect(readSavedElements(services)[0].height).toBeCloseTo(190, -1.5);
});

test('a snapshot in a narrow frame shows the 85% of its width that holds the attribution', async () => {
  const snapshot = buildMediaAsset({ kind: 'mapSnapshot', width: 800, height: 800 });
  const image = { ...createImage(snapshot, CENTER, 300, { borderWidth: 0 }), width: 85 };

  await renderEditor([image], { mediaAssets: [snapshot] });

  const frame = screen.getByRole('img', { name: 'Map snapshot' });
  const { style } = within(frame).UNSAFE_getByType(Image).props;
  expect(StyleSheet.flatten(style).maxHeight).toBeCloseTo(100);
});

test('a deleted photo leaves a placeholder', async () => {
  await renderEditor([IMAGE]);

  expect(screen.getByText('Photo deleted')).toBeVisible();
});

test('the strip sets the border of the selected photo', async () => {
  const services = await renderSelectedPhoto();

  await selectOption('Ink: blue');
  await selectOption('Size: large');

  expect(readSavedElements(services)[0].payload).toMatchObject({
    borderColor: canvasColors.inks.blue,
    borderWidth: 12,
  });
});

test('a caption is written under the selected photo', async () => {
  await renderSelectedPhoto();
  await pressButton('Edit caption');
  await enterText('Caption', '17 km today');

  await pressButton('Done');

  expect(screen.getByRole('img', { name: 'Photo: 17 km today' })).toBeVisible();
});

test('dragging an unselected element moves it alone', async () => {
  const services = await renderSelectedPhoto();

  await dragBetween(TITLE_POINT, { x: 80, y: 455 });

  expect(readSavedElements(services)).toMatchObject([IMAGE, { y: expect.closeTo(440) }]);
});

test('a tap adds an element to the selection, which then moves as one', async () => {
  const services = await renderSelectedPhoto();
  await tapAt(TITLE_POINT);

  await dragBetween(CENTER, { x: 200, y: 200 });

  expect(readSavedElements(services)).toMatchObject([
    { x: expect.closeTo(IMAGE.x + 50) },
    { x: expect.closeTo(TITLE.x + 50) },
  ]);
});

test('Bring forward lifts a photo above the one that overlaps it', async () => {
  const upperImage = { ...IMAGE, x: IMAGE.x + 120 };
  const services = await renderSelectedPhoto([IMAGE, upperImage]);

  await pressButton('Bring forward');

  expect(readSavedElements(services)).toMatchObject([upperImage, IMAGE]);
});

test('Duplicate adds an offset copy', async () => {
  const services = await renderSelectedPhoto([IMAGE]);

  await pressButton('Duplicate');

  expect(readSavedElements(services)).toMatchObject([
    IMAGE,
    { x: IMAGE.x + 24, payload: IMAGE.payload },
  ]);
});

test('the text tool writes several lines', async () => {
  const services = await renderEditor();
  await typeAtTitle('Stars over\nGolden Lakes');

  await pressButton('Done');

  expect(readSavedElements(services)).toMatchObject([
    { payload: { text: 'Stars over\nGolden Lakes' } },
  ]);
});

test('text that starts at the bottom edge stays on the page', async () => {
  const services = await renderEditor();
  await selectOption('Text');

  await tapAt({ x: 40, y: PAGE_RECT.height });
  await enterText('Text', 'Fog');
  await pressButton('Done');

  const [text] = readSavedElements(services);
  expect(text.y + text.height).toBeCloseTo(PAGE_RECT.height);
});

test('clearing a text removes it', async () => {
  const services = await renderEditor([TITLE]);
  await typeAtTitle(' ');

  await pressButton('Done');

  expect(readSavedElements(services)).toEqual([]);
});

test('closing the text sheet with typed text asks first', async () => {
  await renderEditor();
  await typeAtTitle('Fog');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('typed text is saved when the app goes to the background', async () => {
  const services = await renderEditor();
  await typeAtTitle('Fog');

  await runAndFlush(() => services.lifecycle.enterBackground());

  expect(readSavedElements(services)).toMatchObject([{ payload: { text: 'Fog' } }]);
});

test('finishing a text that was saved in the background does not add a second one', async () => {
  const services = await renderEditor();
  await typeAtTitle('Fog');
  await runAndFlush(() => services.lifecycle.enterBackground());
  await enterText('Text', 'Fog, then sun');

  await pressButton('Done');

  expect(readSavedElements(services)).toMatchObject([{ payload: { text: 'Fog, then sun' } }]);
});

test('a screen reader selects and rotates an element without a drag', async () => {
  const services = await renderEditor([TITLE]);
  await runPageAction('Select next item');

  await runPageAction('Rotate right');

  expect(readSavedElements(services)).toMatchObject([{ rotation: 15 }]);
});
