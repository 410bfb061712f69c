import { createReadStream } from 'node:fs';
import path from 'node:path';
import { createGunzip } from 'node:zlib';
import { pipeThrough } from './pipeThrough';
import { readZippedGazetteer } from './readZippedGazetteer';

function readBytes(filePath: string): AsyncIterable<Buffer> {
  switch (path.extname(filePath).toLowerCase()) {
    case '.zip':
      return readZippedGazetteer(filePath);
    case '.gz':
      return pipeThrough(createReadStream(filePath), createGunzip());
    default:
      return createReadStream(filePath);
  }
}

/** Streams a plain, `.gz` or `.zip` file as text, and throws at bytes that are not UTF-8. */
export async function* readGazetteerText(filePath: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of readBytes(filePath)) {
    yield decoder.decode(chunk, { stream: true });
  }
  yield decoder.decode();
}
