import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertError, setUpTestServer } from '../../__tests__/support/testServer';
import { optimizePlaces, type Coordinates, type Place } from '../../database/places';
import { storePlaces } from '../storePlaces';

const DEFAULT_VALUES = {
  name: 'Blue Lake',
  kind: 'lake',
  region: null,
  lat: 46.85,
  lon: -121.76,
  elevationMeters: null,
  population: null,
} as const;
const MARYLAND = { lat: 38.9, lon: -77 };

const server = setUpTestServer();

function insertPlaces(places: Partial<Place>[]) {
  return storePlaces(
    server.database,
    places.map((values, index) => ({ id: `p${index}`, ...DEFAULT_VALUES, ...values })),
  );
}

async function searchIds(text: string, center?: Coordinates) {
  const position = center ? `&lat=${center.lat}&lon=${center.lon}` : '';
  const response = await server.app.inject(`/places?q=${encodeURIComponent(text)}${position}`);
  return response.json<Place[]>().map(place => place.id);
}

test('returns the region and the elevation only where they are known', async () => {
  await insertPlaces([{ region: 'Washington', elevationMeters: 1350 }, {}]);
  const commonFields = { name: 'Blue Lake', lat: 46.85, lon: -121.76, kind: 'lake' };

  assert.deepEqual((await server.app.inject('/places?q=lake')).json(), [
    { ...commonFields, id: 'p0', region: 'Washington', elevationMeters: 1350 },
    { ...commonFields, id: 'p1' },
  ]);
});

for (const [query, name] of [
  ['belabre', 'Bélâbre'],
  ['vendoeuvres', 'Vendœuvres'],
  ['lysina', 'Łysina'],
  ['bens', "Ben's"],
  ['ben’s', "Ben's"],
  ['hawaii', 'Hawaiʻi'],
  ['ascobes', "Pic d'Ascobes"],
  ['grossglockner', 'Großglockner'],
  ['ЭЛЬБРУС', 'Эльбрус'],
  ['富士', '富士山'],
  ['MOW', 'Mowich Lake'],
  ['lake m', 'Mowich Lake'],
  ['mt. rainier', 'Mount Rainier'],
  ['mount baker', 'Mt Baker'],
  ['mt st helens', 'Mount Saint Helens'],
  ['lake st', 'Lake Stuart'],
  ['salt & pepper </script>', 'Salt & Pepper </script>'],
] as const) {
  test(`"${query}" finds ${name} without typo correction`, async () => {
    // A literal match keeps the typo step from running.
    await insertPlaces([{ id: 'expected', name }, { name: query }]);

    assert((await searchIds(query)).includes('expected'));
  });
}

for (const [typo, query] of Object.entries({
  'a missing letter': 'mowch lake',
  'an extra letter': 'mowitch lake',
  'a wrong first letter': 'nowich lake',
  'transposed letters': 'mowich lkae',
  'a missing space': 'mowichlake',
  'a typo in an unfinished word': 'lake mowu',
})) {
  test(`tolerates ${typo}`, async () => {
    await insertPlaces([{ id: 'expected', name: 'Mowich Lake' }, { name: 'Mystic Lake' }]);

    assert.deepEqual(await searchIds(query), ['expected']);
  });
}

test('tolerates a typo in a short word of a full name', async () => {
  await insertPlaces([{ id: 'expected', name: 'Lago di Braies' }]);

  assert.deepEqual(await searchIds('lago de braies'), ['expected']);
});

for (const query of ['mawich lkae', 'ich', '%%', "' | !a:* \\", '\0\0', 'constructor']) {
  test(`finds nothing for ${JSON.stringify(query)}`, async () => {
    await insertPlaces([{ name: 'Mowich Lake' }]);

    assert.deepEqual(await searchIds(query), []);
  });
}

for (const query of ['mt rainier', 'mount rainer', 'mt rainer', 'mount rain']) {
  test(`"${query}" ranks the summit before a nearer town of the same name`, async () => {
    await insertPlaces([
      { id: 'town', name: 'Mount Rainier', kind: 'town', ...MARYLAND },
      { id: 'summit', name: 'Mount Rainier', kind: 'peak' },
    ]);

    assert.deepEqual(await searchIds(query, MARYLAND), ['summit', 'town']);
  });
}

test('ranks an exact name before a nearer prefix match', async () => {
  await insertPlaces([{ id: 'prefix', name: 'Blue Lake Creek', ...MARYLAND }, { id: 'exact' }]);

  assert.deepEqual(await searchIds('blue lake', MARYLAND), ['exact', 'prefix']);
});

test('ranks the larger town first without a center', async () => {
  await insertPlaces([
    { id: 'small', name: 'Paris', kind: 'town', population: 25_000 },
    { id: 'large', name: 'Paris', kind: 'town', population: 2_000_000 },
  ]);

  assert.deepEqual(await searchIds('par'), ['large', 'small']);
});

test('measures nearness across the antimeridian', async () => {
  await insertPlaces([
    { id: 'far', lat: -16.8, lon: 178 },
    { id: 'near', lat: -16.8, lon: -179.9 },
  ]);

  assert.deepEqual(await searchIds('lake', { lat: -16.8, lon: 179.9 }), ['near', 'far']);
});

for (const matchCount of [1000, 1500, 8000]) {
  test(`returns the nearest 20 of ${matchCount} matches`, async () => {
    await insertPlaces(
      Array.from({ length: matchCount }, (_, index) => ({ lat: index / 1000, lon: 0 })),
    );
    await optimizePlaces(server.database);
    const expectedIds = Array.from({ length: 20 }, (_, index) => `p${matchCount - 1 - index}`);

    assert.deepEqual(await searchIds('lake', { lat: 20, lon: 0 }), expectedIds);
  });
}

test('returns a place once when two gazetteers list it', async () => {
  await insertPlaces([{ id: 'geonames:1' }, { id: 'gnis:1', lat: 46.851 }]);

  assert.deepEqual(await searchIds('blue lake'), ['geonames:1']);
});

test('returns neighbors of the same name from one gazetteer', async () => {
  await insertPlaces([{ id: 'gnis:1' }, { id: 'gnis:2', lat: 46.851 }]);

  assert.deepEqual(await searchIds('blue lake'), ['gnis:1', 'gnis:2']);
});

test('accepts a query of 100 characters', async () => {
  assert.deepEqual(await searchIds('abcdefghij'.repeat(10)), []);
});

for (const [description, query] of Object.entries({
  'no query': '',
  'one character between spaces': 'q=+a+',
  '101 characters': `q=${'a'.repeat(101)}`,
  'a latitude without a longitude': 'q=lake&lat=46',
  'a latitude above 90': 'q=lake&lat=91&lon=0',
  'empty coordinates': 'q=lake&lat=&lon=',
})) {
  test(`refuses ${description}`, async () => {
    assertError(await server.app.inject(`/places?${query}`), 400, 'invalid_request');
  });
}
