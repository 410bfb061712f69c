import { buildStyle, type DetailArchive } from '../buildStyle';

function buildArchive(name: string): DetailArchive {
  return { name, type: 'vector', bounds: [5, 44, 16, 48], minZoom: 0, maxZoom: 15, url: name };
}

const style = buildStyle({
  bundledUrls: { relief: 'relief', world: 'world' },
  vectorArchives: [buildArchive('alps'), buildArchive('world')],
  terrainArchives: [{ ...buildArchive('alps'), type: 'terrain', contourUrl: 'contours' }],
  unitSystem: 'metric',
});
const layerIds = style.layers.map(layer => layer.id);

test('gives the layers of every archive distinct ids', () => {
  expect(new Set(layerIds).size).toBe(layerIds.length);
});

test('stacks the bundled map, detail land, terrain, trails and the trip in that order', () => {
  const expectedOrder = [
    'relief',
    'world-town',
    'vector:alps-earth',
    'terrain:alps-hillshade',
    'contours:alps-line',
    'vector:alps-trail',
    'track',
    'pins',
  ];

  expect(layerIds.filter(id => expectedOrder.includes(id))).toEqual(expectedOrder);
});

test('requests detail tiles only within the bounds of their archive', () => {
  expect(style.sources['vector:alps']).toMatchObject({ bounds: [5, 44, 16, 48] });
});
