// `npm run dev`: the dev backend in this process, and the browser preview in a child process.
import { DEV_SERVER_PORT, PREVIEW_PORT } from './ports';
import { startDevServer } from './server';
import { PREVIEW_DIRECTORY, spawnExpo } from './tooling/expoCli';

const preview = spawnExpo(['start', '--port', String(PREVIEW_PORT)], PREVIEW_DIRECTORY);
preview.on('exit', exitCode => process.exit(exitCode ?? 0));
process.on('exit', () => preview.kill());
for (const signal of ['SIGHUP', 'SIGINT', 'SIGTERM']) {
  process.on(signal, () => preview.kill());
}

console.log(`App preview: http://localhost:${PREVIEW_PORT}`);
startDevServer().then(
  () => console.log(`Backend:     http://localhost:${DEV_SERVER_PORT} (prints sign-in codes here)`),
  (error: Error) =>
    console.error(
      `The backend did not start, so the app runs without sign-in, place search and backup. ${error.message}`,
    ),
);
