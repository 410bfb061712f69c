import { parse, type Info } from 'csv-parse';
import type { Place } from '../database/places';
import { latitudeSchema, longitudeSchema } from '../places/numberSchemas';
import { csvFormat } from './csvFormat';
import type { GazetteerFormat, GazetteerRow } from './gazetteerFormat';
import { geoNamesFormat } from './geoNamesFormat';
import { gnisFormat } from './gnisFormat';
import { pipeThrough } from './pipeThrough';
import { readGazetteerText } from './readGazetteerText';

const FORMATS = [geoNamesFormat, gnisFormat, csvFormat];
// Stops an unclosed quote from buffering the rest of the file.
const MAX_ROW_BYTES = 128 * 1024;
const MAX_QUOTED_VALUE_LENGTH = 60;

type CsvRecord = Record<string, string>;

async function detectFormat(filePath: string): Promise<GazetteerFormat> {
  const chunks = readGazetteerText(filePath);
  const firstChunk: string = (await chunks.next()).value;
  await chunks.return(undefined);
  const [firstLine = ''] = firstChunk.trimStart().split(/[\r\n]/, 1);
  const format = FORMATS.find(({ firstLinePattern }) => firstLinePattern.test(firstLine));
  if (!format) {
    const formatNames = FORMATS.map(({ name }) => name).join('; ');
    throw new Error(`the first line matches none of the supported formats: ${formatNames}`);
  }
  return format;
}

function parseRow(format: GazetteerFormat, record: CsvRecord, lineNumber: number): GazetteerRow {
  const result = format.rowSchema.safeParse(record);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const columnName = String(path[0]);
      const value = record[columnName]?.slice(0, MAX_QUOTED_VALUE_LENGTH);
      return `${columnName} ${message}, received ${JSON.stringify(value)}`;
    });
    throw new Error(`line ${lineNumber}: ${problems.join('; ')}`);
  }
  return result.data;
}

function convertToPlace(row: GazetteerRow): Place | null {
  const lat = latitudeSchema.safeParse(row.lat).data;
  const lon = longitudeSchema.safeParse(row.lon).data;
  // GNIS writes (0, 0) for an unknown position.
  if (lat === undefined || lon === undefined || (lat === 0 && lon === 0)) {
    return null;
  }
  return { ...row, lat, lon };
}

/** Yields each row's place, or null for a row without usable coordinates. Throws when malformed. */
export async function* readGazetteer(filePath: string): AsyncGenerator<Place | null> {
  const format = await detectFormat(filePath);
  const parser = parse({
    ...format.parserOptions,
    info: true,
    max_record_size: MAX_ROW_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const rows = pipeThrough<{ record: CsvRecord; info: Info }>(readGazetteerText(filePath), parser);
  for await (const { record, info } of rows) {
    yield convertToPlace(parseRow(format, record, info.lines));
  }
}
