import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderEditor } from '../../../../../../dev/testing/canvasEditor';
import { runAndFlush } from '../../../../../../dev/testing/renderApp';

async function pressBackInEditor(pressCount) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderEditor();
  const [, handleBackPress] = addEventListener.mock.lastCall;
  for (let index = 0; index < pressCount; index += 1) {
    await runAndFlush(handleBackPress);
  }
}

test('one Back, as from a stroke at the edge, leaves the page open', async () => {
  await pressBackInEditor(1);

  expect(screen.getByRole('button', { name: 'Page menu' })).toBeOnTheScreen();
});

test('a second Back closes the page', async () => {
  await pressBackInEditor(2);

  expect(screen.queryByRole('button', { name: 'Page menu' })).toBeNull();
});
