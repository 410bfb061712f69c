import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { files } from '../files';

// Like the library on iOS: no directory is created, nothing is overwritten, a missing path rejects.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const { constants, existsSync, promises } = jest.requireActual('node:fs');
  return {
    exists: async path => existsSync(path),
    mkdir: path => promises.mkdir(path, { recursive: true }),
    unlink: path => promises.rm(path, { recursive: true }),
    readDir: promises.readdir,
    readFile: promises.readFile,
    writeFile: promises.writeFile,
    copyFile: (from, to) => promises.copyFile(from, to, constants.COPYFILE_EXCL),
  };
});

const directory = mkdtempSync(`${tmpdir()}/ridgenote-files-`);

afterAll(() => rmSync(directory, { recursive: true }));

test('creates missing directories when writing', async () => {
  await files.writeBase64(`${directory}/trips/1/photo.jpg`, '/9j/');

  expect([...(await files.readBytes(`${directory}/trips/1/photo.jpg`))]).toEqual([
    0xff, 0xd8, 0xff,
  ]);
});

test('replaces the destination of a copy', async () => {
  await files.writeText(`${directory}/source`, 'new');
  await files.writeText(`${directory}/destination`, 'old');

  await files.copyFile(`${directory}/source`, `${directory}/destination`);

  expect(await files.readText(`${directory}/destination`)).toBe('new');
});

test('removing a missing path succeeds', async () => {
  await expect(files.remove(`${directory}/missing`)).resolves.toBeUndefined();
});

test('lists a missing directory as empty', async () => {
  expect(await files.listDirectory(`${directory}/missing`)).toEqual([]);
});

test('percent-encodes a path in its URI', () => {
  expect(files.getUri('/cache/Łysina #1.csv')).toBe('file:///cache/%C5%81ysina%20%231.csv');
});
