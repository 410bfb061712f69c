import { parseGpx, parseGpxInChunks } from '../parseGpx';

const WAYPOINT = '<wpt lat="46.5" lon="-121.5"><ele>1500.5</ele><name>Mowich</name></wpt>';

function wrapGpx(body: string) {
  return `<?xml version="1.0"?>\n<gpx version="1.1" creator="CALTOPO">\n${body}\n</gpx>`;
}

describe('waypoints', () => {
  test.each([
    ['GPX 1.1', wrapGpx(WAYPOINT)],
    ['GPX 1.0', `<gpx version="1.0"><name>File name</name>${WAYPOINT}</gpx>`],
    ['a BOM and CRLF', `\ufeff${wrapGpx(WAYPOINT).replace(/\n/g, '\r\n')}`],
    ['a blank first line', `\n${wrapGpx(WAYPOINT)}`],
    [
      'reordered attributes and CDATA',
      wrapGpx(
        `<wpt lon='-121.5' lat='46.5'><name><![CDATA[Mowich]]></name><ele>1500.5</ele></wpt>`,
      ),
    ],
    ['a namespace prefix', `<gpx>${WAYPOINT}</gpx>`.replace(/<(\/?)/g, '<$1g:')],
  ])('reads %s', (_description, text) => {
    expect(parseGpx(text).waypoints).toEqual([
      { name: 'Mowich', lat: 46.5, lon: -121.5, elevationMeters: 1500.5, note: '' },
    ]);
  });

  test('numbers an unnamed waypoint', () => {
    const { waypoints } = parseGpx(wrapGpx(`${WAYPOINT}<wpt lat="1" lon="2"/>`));

    expect(waypoints[1]).toMatchObject({ name: 'Waypoint 2', elevationMeters: null });
  });

  test('reads a placeholder elevation as unknown', () => {
    const { waypoints } = parseGpx(wrapGpx('<wpt lat="1" lon="2"><ele>-32768</ele></wpt>'));

    expect(waypoints[0].elevationMeters).toBeNull();
  });

  test('ignores a name inside extensions', () => {
    const text = wrapGpx(
      '<wpt lat="1" lon="2"><name>Hut</name><extensions><osmand:name>icon</osmand:name></extensions></wpt>',
    );

    expect(parseGpx(text).waypoints[0].name).toBe('Hut');
  });

  test.each([
    ['joins a comment and a description', 'Dry in August', 'Spring\nDry in August'],
    ['does not repeat an identical description', 'Spring', 'Spring'],
    ['drops the application state of CalTopo', 'comments=Spring&amp;folderId=0', 'Spring'],
  ])('%s', (_description, description, expectedNote) => {
    const text = wrapGpx(`<wpt lat="1" lon="2"><cmt>Spring</cmt><desc>${description}</desc></wpt>`);

    expect(parseGpx(text).waypoints[0].note).toBe(expectedNote);
  });
});

describe('tracks', () => {
  test('reads named route points as a line, not as waypoints', () => {
    const text = wrapGpx(
      '<rte><name>Ridge</name><rtept lat="1" lon="2"><name>1</name></rtept><rtept lat="3" lon="4"/></rte>',
    );

    expect(parseGpx(text)).toMatchObject({ waypoints: [], tracks: [{ name: 'Ridge' }] });
  });

  test('joins the segments of a track', () => {
    const text = wrapGpx(`<trk>
      <trkseg><trkpt lat="1" lon="2"><ele>10</ele></trkpt></trkseg>
      <trkseg><trkpt lat="3" lon="4"><ele/></trkpt></trkseg>
    </trk>`);

    expect(parseGpx(text).tracks[0].points).toEqual([
      [1, 2, 10],
      [3, 4, null],
    ]);
  });

  test('omits a track of one point', () => {
    const text = wrapGpx('<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>');

    expect(parseGpx(text).tracks).toEqual([]);
  });
});

test.each([
  ['KML', '<?xml version="1.0"?><kml><Document/></kml>', 'This is a KML file'],
  ['other XML', '<TrainingCenterDatabase/>', 'isn’t a GPX file'],
  ['JSON', '{"type":"FeatureCollection"}', 'isn’t a GPX file'],
  ['an empty file', '', 'isn’t a GPX file'],
  ['a truncated file', wrapGpx(WAYPOINT).slice(0, -20), 'its XML breaks on line 3'],
  ['a custom entity', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx>&a;</gpx>', 'its XML breaks'],
  ['a latitude out of range', wrapGpx('<wpt lat="91" lon="0"/>'), 'line 3 has the latitude “91”'],
  ['a decimal comma', wrapGpx('<wpt lat="1" lon="2,5"/>'), 'has the longitude “2,5”'],
  ['a missing coordinate', wrapGpx('<rte><rtept lat="1"/></rte>'), 'has no longitude'],
  ['10,001 waypoints', wrapGpx('<wpt lat="1" lon="2"/>'.repeat(10_001)), 'The limit is 10,000'],
])('refuses %s', (_description, text, message) => {
  expect(() => parseGpx(text)).toThrow(message);
});

describe('parseGpxInChunks', () => {
  const largeText = wrapGpx(WAYPOINT.repeat(8000));

  test('gives the same result as parseGpx', async () => {
    expect(await parseGpxInChunks(largeText, () => {})).toEqual(parseGpx(largeText));
  });

  test('reports progress between chunks', async () => {
    const fractions: number[] = [];

    await parseGpxInChunks(largeText, fraction => fractions.push(fraction));

    expect(fractions).toEqual([0, expect.closeTo(0.46), expect.closeTo(0.92)]);
  });
});
