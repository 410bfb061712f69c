import { SaxesParser, type SaxesTagPlain } from 'saxes';
import type { Track, TrackPoint } from '../../../database/schema/tracks';
import type { Waypoint } from '../../../database/schema/waypoints';
import { UserFacingError } from '../../../utils/UserFacingError';
import { yieldToEventLoop } from '../../../utils/yieldToEventLoop';

const MAX_WAYPOINT_COUNT = 10_000;
const MAX_ELEVATION_METERS = 9000;
const CHUNK_LENGTH = 256 * 1024;
/** The depth of `gpx/trk/trkseg/trkpt/ele`, the deepest element that is read. */
const MAX_PATH_DEPTH = 5;
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d{1,2})?$/i;
const COORDINATE_RULES = {
  lat: { label: 'latitude', limit: 90 },
  lon: { label: 'longitude', limit: 180 },
};

export type GpxWaypoint = Pick<Waypoint, 'name' | 'lat' | 'lon' | 'elevationMeters' | 'note'>;
export type GpxTrack = Pick<Track, 'name' | 'points'>;

export interface Gpx {
  /** The application that wrote the file. */
  creator: string;
  /** In file order. */
  waypoints: GpxWaypoint[];
  /** Each `rte`, and each `trk` with its segments joined, that has at least two points. */
  tracks: GpxTrack[];
}

interface GpxParser {
  write(chunk: string): void;
  close(): Gpx;
}

function parseDecimal(text: string): number | null {
  const value = Number(text);
  return DECIMAL_PATTERN.test(text.trim()) && Number.isFinite(value) ? value : null;
}

/** Devices write values such as -32768 or 1e25 for an unknown elevation. */
function parseElevation(text: string): number | null {
  const meters = parseDecimal(text);
  return meters !== null && Math.abs(meters) <= MAX_ELEVATION_METERS ? meters : null;
}

function readCoordinate(tag: SaxesTagPlain, attribute: 'lat' | 'lon', lineNumber: number): number {
  const { label, limit } = COORDINATE_RULES[attribute];
  const text = tag.attributes[attribute] ?? '';
  const degrees = parseDecimal(text);
  if (degrees === null || Math.abs(degrees) > limit) {
    const problem = text === '' ? `has no ${label}` : `has the ${label} “${text.slice(0, 30)}”`;
    throw new UserFacingError(
      `A point on line ${lineNumber} ${problem}. It must be a number from -${limit} to ${limit}, such as 46.85.`,
    );
  }
  return degrees;
}

function assertGpxRoot(rootName: string): void {
  if (rootName === 'kml') {
    throw new UserFacingError('This is a KML file. Export the route as GPX and try again.');
  }
  if (rootName !== 'gpx') {
    throw new UserFacingError('This isn’t a GPX file. Export the route as GPX and try again.');
  }
}

/** CalTopo stores styling in `desc` as a query string, and the hiker's text in `cmt`. */
function isCalTopoState(creator: string, text: string): boolean {
  return /topo/i.test(creator) && /(^|&)comments=/.test(text);
}

function appendNote(note: string, text: string): string {
  if (note.includes(text)) {
    return note;
  }
  return text.includes(note) ? text : `${note}\n${text}`;
}

function createGpxParser(): GpxParser {
  const parser = new SaxesParser();
  const gpx: Gpx = { creator: '', waypoints: [], tracks: [] };
  /** The path of each open element, such as `/gpx/wpt`, outermost first. */
  const openPaths: string[] = [];
  let rootName = '';
  let elementText = '';
  let point: TrackPoint = [0, 0, null];
  let points: TrackPoint[] = [];
  let name = '';
  let note = '';

  function handleOpenTag(tag: SaxesTagPlain): void {
    const localName = tag.name.slice(tag.name.indexOf(':') + 1);
    const path = openPaths.length < MAX_PATH_DEPTH ? `${openPaths.at(-1) ?? ''}/${localName}` : '';
    openPaths.push(path);
    elementText = '';
    if (openPaths.length === 1) {
      rootName = localName;
      assertGpxRoot(rootName);
      gpx.creator = tag.attributes.creator ?? '';
    } else if (openPaths.length === 2) {
      name = '';
      note = '';
      points = [];
    }
    if (path === '/gpx/trk/trkseg/trkpt' || path === '/gpx/rte/rtept' || path === '/gpx/wpt') {
      const lat = readCoordinate(tag, 'lat', parser.line);
      point = [lat, readCoordinate(tag, 'lon', parser.line), null];
      points.push(point);
    }
  }

  function addWaypoint(): void {
    if (gpx.waypoints.length === MAX_WAYPOINT_COUNT) {
      throw new UserFacingError('This file has too many waypoints. The limit is 10,000.');
    }
    const [lat, lon, elevationMeters] = point;
    const defaultName = `Waypoint ${gpx.waypoints.length + 1}`;
    gpx.waypoints.push({ name: name || defaultName, lat, lon, elevationMeters, note });
  }

  function handleCloseTag(): void {
    switch (openPaths.pop()) {
      case '/gpx/trk/trkseg/trkpt/ele':
      case '/gpx/rte/rtept/ele':
      case '/gpx/wpt/ele':
        point[2] = parseElevation(elementText);
        break;
      case '/gpx/trk/name':
      case '/gpx/rte/name':
      case '/gpx/wpt/name':
        name = elementText.trim();
        break;
      case '/gpx/wpt/cmt':
      case '/gpx/wpt/desc':
        if (!isCalTopoState(gpx.creator, elementText.trim())) {
          note = appendNote(note, elementText.trim());
        }
        break;
      case '/gpx/wpt':
        addWaypoint();
        break;
      case '/gpx/trk':
      case '/gpx/rte':
        if (points.length >= 2) {
          gpx.tracks.push({ name: name || `Track ${gpx.tracks.length + 1}`, points });
        }
        break;
    }
  }

  parser.on('opentag', handleOpenTag);
  parser.on('closetag', handleCloseTag);
  parser.on('text', text => (elementText += text));
  parser.on('cdata', text => (elementText += text));
  parser.on('error', () => {
    assertGpxRoot(rootName);
    throw new UserFacingError(
      `This file is damaged or cut short: its XML breaks on line ${parser.line}. Export it again.`,
    );
  });

  return {
    // XML allows nothing before its declaration, but some exporters write a blank line there.
    write: chunk => parser.write(parser.position === 0 ? chunk.trimStart() : chunk),
    close() {
      parser.close();
      return gpx;
    },
  };
}

/** Parses GPX 1.0 or 1.1. Throws a `UserFacingError` that names the cause for any other `text`. */
export function parseGpx(text: string): Gpx {
  const parser = createGpxParser();
  parser.write(text);
  return parser.close();
}

/** Like `parseGpx`, but yields to the event loop between chunks and reports a fraction from 0 to 1. */
export async function parseGpxInChunks(
  text: string,
  onProgress: (fraction: number) => void,
): Promise<Gpx> {
  const parser = createGpxParser();
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    onProgress(offset / text.length);
    await yieldToEventLoop();
    parser.write(text.slice(offset, offset + CHUNK_LENGTH));
  }
  return parser.close();
}
