import { crc32 } from 'node:zlib';
import { openPromise, type Entry, type ZipFile } from 'yauzl';

// GeoNames adds a readme.txt to its archives, and macOS adds copies of the file attributes.
function isDataFile({ fileName }: Entry): boolean {
  return /\.(csv|txt)$/i.test(fileName) && !/^__MACOSX\/|readme\.txt$/i.test(fileName);
}

async function findDataFile(archive: ZipFile): Promise<Entry> {
  const dataFiles: Entry[] = [];
  for await (const entry of archive.eachEntry()) {
    if (isDataFile(entry)) {
      dataFiles.push(entry);
    }
  }
  if (!dataFiles[0] || dataFiles.length > 1) {
    throw new Error(
      `the archive must have one .txt or .csv data file, but has ${dataFiles.length}`,
    );
  }
  return dataFiles[0];
}

/** Streams the one data file of a zip archive. */
export async function* readZippedGazetteer(filePath: string): AsyncGenerator<Buffer> {
  const archive = await openPromise(filePath, { autoClose: false });
  try {
    const dataFile = await findDataFile(archive);
    // yauzl does not verify checksums.
    let checksum = 0;
    for await (const chunk of await archive.openReadStreamPromise(dataFile)) {
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== dataFile.crc32) {
      throw new Error(`${dataFile.fileName} does not match its CRC-32; the archive is damaged`);
    }
  } finally {
    archive.close();
  }
}
