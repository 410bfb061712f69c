import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import handwritingFont from '../../src/assets/fonts/Caveat-SemiBold.ttf';
import boldFont from '../../src/assets/fonts/PretendardStd-Bold.otf';
import mediumFont from '../../src/assets/fonts/PretendardStd-Medium.otf';
import regularFont from '../../src/assets/fonts/PretendardStd-Regular.otf';
import semiboldFont from '../../src/assets/fonts/PretendardStd-SemiBold.otf';
import { fonts } from '../../src/theme/tokens';
import { createAppPage } from './pages/createAppPage';
import { createCanvasBenchmarkPage } from './pages/createCanvasBenchmarkPage';

// The bottom sheet's text input calls this, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser follows a tap with a click, which would dismiss a sheet that a canvas gesture opened.
document.addEventListener('touchend', event => {
  if (event.cancelable && (event.target as Element).closest('[data-testid="canvas-touch-area"]')) {
    event.preventDefault();
  }
});

async function createPage(query: URLSearchParams): Promise<ReactNode> {
  if (query.has('story')) {
    const { createStoryPage } = await import('./pages/createStoryPage');
    return createStoryPage();
  }
  if (query.get('benchmark') === 'canvas') {
    return createCanvasBenchmarkPage();
  }
  return createAppPage();
}

Promise.all([
  createPage(new URLSearchParams(location.search)),
  loadAsync({
    [fonts.regular]: regularFont,
    [fonts.medium]: mediumFont,
    [fonts.semibold]: semiboldFont,
    [fonts.bold]: boldFont,
    [fonts.handwriting]: handwritingFont,
  }),
]).then(([page]) => registerRootComponent(() => page));
