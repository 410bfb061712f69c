import { strToU8, zipSync } from 'fflate';
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { createTemporaryDirectory } from '../../__tests__/support/temporaryFiles';
import { setUpTestServer } from '../../__tests__/support/testServer';
import { importGazetteer } from '../importGazetteer';

const CSV_HEADER = 'id,name,kind,region,lat,lon,elevation_m,population\n';
const CSV = `${CSV_HEADER}p1,"Lac ""Bleu""",lake,"Savoie, France",45.5,6.5,2100,\n`;
const GEONAMES =
  '7\tPic "Test"\tPic Test\t\t42.6\t1.5\tT\tPK\tAD\t\t00\t\t\t\t0\t\t2860\tEurope/Andorra\t2014-11-05\n';
const GNIS_HEADER =
  '\uFEFFfeature_id|feature_name|feature_class|state_name|county_name|prim_lat_dec|prim_long_dec\r\n';
const GNIS = `${GNIS_HEADER}9|Test Gap|Gap|Washington|Pierce|46.8|-121.6\r\n`;

const server = setUpTestServer();

function importFile(
  fileName: string,
  content: string | Uint8Array,
  onProgress?: (importedCount: number) => void,
) {
  const directory = createTemporaryDirectory({ [fileName]: content });
  return importGazetteer(server.database, path.join(directory, fileName), onProgress);
}

async function searchPlaces(query: string) {
  return (await server.app.inject(`/places?q=${query}`)).json();
}

function buildCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `p${index},Hut,hut,,1,1,,\n`);
  return CSV_HEADER + rows.join('');
}

function buildDamagedZip() {
  const archive = Buffer.from(zipSync({ 'places.csv': strToU8(CSV) }, { level: 0 }));
  archive.write('54.5', archive.indexOf('45.5'));
  return archive;
}

test('imports our CSV', async () => {
  await importFile('places.csv', CSV);

  assert.deepEqual(await searchPlaces('bleu'), [
    {
      id: 'p1',
      name: 'Lac "Bleu"',
      kind: 'lake',
      region: 'Savoie, France',
      lat: 45.5,
      lon: 6.5,
      elevationMeters: 2100,
    },
  ]);
});

test('imports a GeoNames dump', async () => {
  await importFile('AD.txt', GEONAMES);

  assert.deepEqual(await searchPlaces('test'), [
    {
      id: 'geonames:7',
      name: 'Pic "Test"',
      kind: 'peak',
      region: 'Andorra',
      lat: 42.6,
      lon: 1.5,
      elevationMeters: 2860,
    },
  ]);
});

test('imports a GNIS file', async () => {
  await importFile('DomesticNames_WA.txt', GNIS);

  assert.deepEqual(await searchPlaces('test'), [
    {
      id: 'gnis:9',
      name: 'Test Gap',
      kind: 'pass',
      region: 'Pierce, Washington',
      lat: 46.8,
      lon: -121.6,
    },
  ]);
});

for (const [fileName, content] of Object.entries({
  'places.csv.gz': gzipSync(CSV),
  'AD.zip': zipSync({ 'readme.txt': strToU8('About'), 'AD.txt': strToU8(GEONAMES) }),
  'DomesticNames_WA_Text.zip': zipSync({
    'metadata.xml': strToU8('<metadata/>'),
    'Text/DomesticNames_WA.txt': strToU8(GNIS),
  }),
})) {
  test(`decompresses ${fileName}`, async () => {
    assert.deepEqual(await importFile(fileName, content), { importedCount: 1, skippedCount: 0 });
  });
}

test('ignores blank lines and rows of empty cells', async () => {
  const result = await importFile('places.csv', `${CSV}\n  \n,,,,,,,\n`);

  assert.deepEqual(result, { importedCount: 1, skippedCount: 0 });
});

test('ignores the case of a feature class', async () => {
  await importFile('WA.txt', GNIS.replace('|Gap|', '|GAP|'));

  assert.equal((await searchPlaces('test'))[0].kind, 'pass');
});

test('omits the elevation that GeoNames marks as unknown', async () => {
  await importFile('AD.txt', GEONAMES.replace('2860', '-9999'));

  assert.equal((await searchPlaces('test'))[0].elevationMeters, undefined);
});

test('keeps a stored province when GeoNames gives only the country', async () => {
  await importFile('places.csv', `${CSV_HEADER}geonames:7,Test,peak,"Ordino, Andorra",42.6,1.5,,`);

  await importFile('AD.txt', GEONAMES);

  assert.equal((await searchPlaces('test'))[0].region, 'Ordino, Andorra');
});

test('a repeated import changes nothing', async () => {
  await importFile('places.csv', CSV);
  const expectedDump = await server.dumpDatabase();

  await importFile('places.csv', CSV);

  assert.equal(await server.dumpDatabase(), expectedDump);
});

test('a renamed place is found only by its new name', async () => {
  await importFile('places.csv', CSV);

  await importFile('places.csv', CSV.replace('Bleu', 'Noir'));

  assert.equal((await searchPlaces('noir')).length, 1);
  assert.equal((await searchPlaces('bleu')).length, 0);
});

test('keeps the last of two rows with one id', async () => {
  await importFile('places.csv', `${CSV}p1,Lac Noir,lake,,45.5,6.5,,`);

  assert.equal((await searchPlaces('lac'))[0].name, 'Lac Noir');
});

test('skips and counts rows without usable coordinates', async () => {
  const rows = ['|', '0.0|0.0', '91|10', '10|181', 'Unknown|10'].map(
    coordinates => `1|Lost Lake|Lake|||${coordinates}\r\n`,
  );

  assert.deepEqual(await importFile('WA.txt', GNIS + rows.join('')), {
    importedCount: 1,
    skippedCount: 5,
  });
});

test('reports progress', async () => {
  const counts: number[] = [];

  await importFile('places.csv', buildCsv(10_001), count => counts.push(count));

  assert.deepEqual(counts, [5000, 10_000]);
});

test('a malformed row undoes the batches before it', async () => {
  await importFile('places.csv', CSV);
  const expectedDump = await server.dumpDatabase();

  await assert.rejects(importFile('places.csv', `${buildCsv(6000)}p,Truncated`), /line 6002/);

  assert.equal(await server.dumpDatabase(), expectedDump);
});

for (const [description, fileName, content, expectedError] of [
  ['an empty file', 'a.csv', '', /none of the supported formats/],
  ['another format', 'a.gpx', '<gpx/>', /none of the supported formats/],
  ['a header without rows', 'a.csv', CSV_HEADER, /none of the 0 rows/],
  ['a missing column', 'a.csv', 'id,name\np1,Hut', /line 2: .*lat column is missing/],
  ['an unknown kind', 'a.csv', CSV.replace('lake', 'pond'), /line 2: kind .*received "pond"/],
  ['a unit in a number', 'a.csv', CSV.replace('2100', '2100 ft'), /elevation_m .*"2100 ft"/],
  ['an overlong name', 'a.csv', CSV.replace('Lac', 'a'.repeat(201)), /name .*at most 200/],
  ['an unclosed quote', 'a.csv', `${CSV}p2,"Hut`, /Quote Not Closed/],
  ['Latin-1 text', 'a.csv', Buffer.from(CSV.replace('Lac', 'Lé'), 'latin1'), /utf-8/],
  ['a truncated gzip file', 'a.csv.gz', gzipSync(CSV).subarray(0, -10), /unexpected end/],
  ['a damaged zip entry', 'a.zip', buildDamagedZip(), /CRC-32/],
  [
    'a zip with two data files',
    'a.zip',
    zipSync({ 'a.csv': strToU8(CSV), 'b.csv': strToU8(CSV) }),
    /but has 2/,
  ],
] as const) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(importFile(fileName, content), expectedError);
  });
}
