import { domToBlob } from 'modern-screenshot';
import type { ViewCapture } from '../../../src/services/viewCapture';
import type { FakeFiles } from '../../fakes/fakeFiles';
import { writeSystemFile } from '../../fakes/writeSystemFile';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

// Unlike a phone, a browser loads no image outside the viewport. This shrinks the page into it.
const styleSheet = new CSSStyleSheet();
styleSheet.replaceSync(
  '[data-testid="hidden-page"] { transform: scale(0.2); transform-origin: 0 0 }',
);
document.adoptedStyleSheets.push(styleSheet);

export function createBrowserViewCapture(files: FakeFiles): ViewCapture {
  return {
    async captureView(view, format) {
      // In react-native-web, a view's ref is its DOM element.
      const element = view as unknown as HTMLElement;
      const blob = await domToBlob(element, {
        type: MIME_TYPES[format],
        width: element.offsetWidth,
        height: element.offsetHeight,
        scale: devicePixelRatio,
        style: { transform: 'none' },
      });
      return writeSystemFile(files, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
