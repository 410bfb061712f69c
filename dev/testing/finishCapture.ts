import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { runAndFlush } from './renderApp';

export function findHiddenPage() {
  return screen.findByTestId('hidden-page', { includeHiddenElements: true });
}

/** Completes one canvas capture: sends the events that a phone sends and the test renderer does not. */
export async function finishCapture(imageEvent: 'display' | 'error' = 'display') {
  const page = await findHiddenPage();
  await runAndFlush(() => {
    fireEvent(page, 'layout');
    for (const image of within(page).UNSAFE_queryAllByType(Image)) {
      image.props[imageEvent === 'display' ? 'onDisplay' : 'onError']();
    }
  });
}
