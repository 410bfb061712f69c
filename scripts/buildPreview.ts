import { PREVIEW_DIRECTORY, runExpo } from '../dev/tooling/expoCli';

// Unminified, so that a failing test's stack trace is readable.
runExpo(['export', '--platform', 'web', '--no-minify'], PREVIEW_DIRECTORY);
