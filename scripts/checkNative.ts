// Runs the steps of a release build that need no platform SDK.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY, runExpo } from '../dev/tooling/expoCli';
import { dependencies } from '../package.json';
import { BYTES_PER_MEGABYTE } from '../src/utils/units';

type Platform = 'android' | 'ios';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const HERMES_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

function runModuleScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [path.join(MODULES_DIRECTORY, scriptPath), ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

async function buildBundle(platform: Platform): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  await runExpo(
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
    ],
    ROOT_DIRECTORY,
  );
  return bundlePath;
}

function assertNoDevModules(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => source.replace(ROOT_DIRECTORY, ''));
  if (!modulePaths.includes('/App.tsx')) {
    throw new Error(`the source map of ${bundlePath} does not list /App.tsx`);
  }
  const devPaths = modulePaths.filter(modulePath => modulePath.startsWith('/dev/'));
  if (devPaths.length > 0) {
    throw new Error(`${bundlePath} contains modules from dev/: ${devPaths.join(', ')}`);
  }
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const compilerPath = path.join(
    MODULES_DIRECTORY,
    `hermes-compiler/hermesc/${HERMES_DIRECTORIES[process.platform]}/hermesc`,
  );
  execFileSync(compilerPath, ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath]);
  return statSync(`${bundlePath}.hbc`).size;
}

/** Asserts that every dependency with native code is linked, and returns the linked count. */
function checkAutolinking(platform: Platform): number {
  const runAutolinking = (command: string): string =>
    runModuleScript('expo/bin/autolinking', [command, '--json', '--platform', platform]);
  const libraries: { dependencies: object } = JSON.parse(runAutolinking('react-native-config'));
  const expoModules: { modules: { packageName: string }[] } = JSON.parse(runAutolinking('resolve'));
  const linkedNames = new Set([
    ...Object.keys(libraries.dependencies),
    ...expoModules.modules.map(expoModule => expoModule.packageName),
  ]);
  const unlinkedNames = Object.keys(dependencies).filter(
    name => existsSync(path.join(MODULES_DIRECTORY, name, 'android')) && !linkedNames.has(name),
  );
  if (unlinkedNames.length > 0) {
    throw new Error(`not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  return linkedNames.size;
}

function runCodegen(platform: Platform): void {
  runModuleScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${ROOT_DIRECTORY}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${path.join(OUTPUT_DIRECTORY, 'codegen')}`,
  ]);
}

async function checkPlatforms(): Promise<void> {
  // These bundles are never installed, so a reserved name stands in for the backend.
  process.env.EXPO_PUBLIC_API_URL = 'https://api.ridgenote.invalid';
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // Metro caches in the temporary directory; a private cache keeps that name out of real builds.
  process.env.TMPDIR = OUTPUT_DIRECTORY;

  for (const platform of ['android', 'ios'] as const) {
    const bundlePath = await buildBundle(platform);
    assertNoDevModules(bundlePath);
    const megabytes = (compileBytecode(bundlePath) / BYTES_PER_MEGABYTE).toFixed(1);
    const linkedCount = checkAutolinking(platform);
    runCodegen(platform);
    console.log(`${platform}: ${megabytes} MB of bytecode, ${linkedCount} native modules linked`);
  }
}

checkPlatforms();
