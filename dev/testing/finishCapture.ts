import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { runAndFlush } from './renderApp';

export function findHiddenPages() {
  return screen.findAllByTestId('hidden-page', { includeHiddenElements: true });
}

/** Completes the current canvas capture: sends the events that only a phone would send. */
export async function finishCapture(imageEvent: 'onDisplay' | 'onError' = 'onDisplay') {
  const pages = await findHiddenPages();
  await runAndFlush(() => {
    for (const page of pages) {
      fireEvent(page, 'layout');
      for (const image of within(page).UNSAFE_queryAllByType(Image)) {
        image.props[imageEvent]();
      }
    }
  });
}
