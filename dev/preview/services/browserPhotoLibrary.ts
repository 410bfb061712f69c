import type { PhotoLibrary } from '../../../src/services/photoLibrary';
import type { FakeFiles } from '../../fakes/fakeFiles';
import { writeSystemFile } from '../../fakes/writeSystemFile';
import { chooseBrowserFile } from './browserFiles';

export function createBrowserPhotoLibrary(files: FakeFiles): PhotoLibrary {
  return {
    async pickPhoto() {
      const file = await chooseBrowserFile('image/*');
      return file && writeSystemFile(files, new Uint8Array(await file.arrayBuffer()));
    },
  };
}
