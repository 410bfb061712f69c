import { domToBlob } from 'modern-screenshot';
import type { ViewCapture } from '../../../src/services/viewCapture';
import type { FakeFiles } from '../../fakes/fakeFiles';
import { writeSystemFile } from '../../fakes/writeSystemFile';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

export function createBrowserViewCapture(files: FakeFiles): ViewCapture {
  return {
    async captureView(view, format) {
      // In react-native-web, a view's ref is its DOM element.
      const blob = await domToBlob(view as unknown as HTMLElement, {
        type: MIME_TYPES[format],
        scale: devicePixelRatio,
      });
      return writeSystemFile(files, new Uint8Array(await blob.arrayBuffer()));
    },
  };
}
