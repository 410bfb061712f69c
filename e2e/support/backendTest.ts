import { startTestBackend, type TestBackend } from '../../dev/backend/testBackend';
import { test as base } from './test';

interface Fixtures {
  /** The server's TILES_DIRECTORY, which a spec sets with `test.use`. */
  tilesDirectory: string | undefined;
  backend: TestBackend;
}

/** Provides `app` connected to the real server, which each test gets anew as `backend`. */
export const test = base.extend<Fixtures>({
  tilesDirectory: [undefined, { option: true }],
  backend: async ({ tilesDirectory }, runTest) => {
    const backend = await startTestBackend(tilesDirectory);
    await runTest(backend);
    await backend.close();
  },
  apiUrl: ({ backend }, runTest) => runTest(backend.url),
});
