import { render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { pressButton, runAndFlush } from '../../../../dev/testing/renderApp';
import { AppProviders } from '../../../providers/AppProviders';
import { Text } from '../../ui/Text';
import { Sheet } from '../Sheet';

async function renderSheet(props = {}) {
  const onClose = jest.fn();
  render(
    <AppProviders services={await createTestServices()}>
      <Text>Screen content</Text>
      <Sheet title="Add gear" onClose={onClose} {...props}>
        <Text>Sheet content</Text>
      </Sheet>
    </AppProviders>,
  );
  await runAndFlush();
  return onClose;
}

afterEach(() => jest.restoreAllMocks());

test('hides the screen below it from screen readers', async () => {
  await renderSheet();

  expect(screen.getAllByText(/content/).map(element => element.props.children)).toEqual([
    'Sheet content',
  ]);
});

test('closes on the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await renderSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await runAndFlush(handleBackPress);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('with unsaved changes, answering "%s" closes it %d times', async (answer, expectedCount) => {
  const onClose = await renderSheet({ hasUnsavedChanges: true });

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
