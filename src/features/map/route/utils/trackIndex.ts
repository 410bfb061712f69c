import Flatbush from 'flatbush';
import type { TrackPoint } from '../../../../database/schema/tracks';
import type { Coordinates } from '../../../../utils/geodesy';
import { interpolateLinear } from './elevation';
import { getMetersPerPlaneUnit, projectToPlane, type PlanePoint } from './projection';

/** A waypoint farther than this from the track is off it. A lake's pin is often its centre. */
const MAX_OFFSET_METERS = 500;
/** Most waypoints lie this close to the track, and a narrow search visits far fewer segments. */
const TYPICAL_OFFSET_METERS = 100;
/** The two directions of a recorded out-and-back lie up to this far apart. */
const OFFSET_TOLERANCE_METERS = 50;
/** Matches closer than this along the track belong to the same time that it goes by a waypoint. */
const MIN_MATCH_GAP_METERS = 250;
/** Measuring a route is quadratic in a waypoint's matches, and a track of laps has hundreds. */
const MAX_MATCH_COUNT = 12;
/** Short segments are indexed in chunks of this length, which keeps a dense recording's tree small. */
const MAX_CHUNK_LENGTH_METERS = 100;
/** A recorder that is left running in camp repeats one point thousands of times. */
const MAX_CHUNK_VERTEX_COUNT = 100;

/** A point of the track that lies close to a waypoint. */
export interface TrackMatch {
  /** The distance from the start of the track. */
  positionMeters: number;
  /** The distance from the waypoint. */
  offsetMeters: number;
}

export interface TrackIndex {
  /** Returns one match for each time that the track goes by `coordinates`, in track order. */
  findMatches(coordinates: Coordinates): TrackMatch[];
  /** Matches the chunk whose bounding box is nearest to `coordinates`, however far it is. */
  findNearestMatch(coordinates: Coordinates): TrackMatch;
}

interface Vertex extends PlanePoint {
  positionMeters: number;
}

/** Consecutive chunks share a vertex. A long segment is a chunk by itself. */
function splitIntoChunks(vertices: readonly Vertex[]): Vertex[][] {
  let chunk: Vertex[] = [];
  const chunks = [chunk];
  for (const vertex of vertices) {
    const lengthMeters = vertex.positionMeters - (chunk[0] ?? vertex).positionMeters;
    const isFull =
      lengthMeters > MAX_CHUNK_LENGTH_METERS || chunk.length === MAX_CHUNK_VERTEX_COUNT;
    if (isFull && chunk.length >= 2) {
      chunk = chunk.slice(-1);
      chunks.push(chunk);
    }
    chunk.push(vertex);
  }
  return chunks;
}

function buildTree(chunks: readonly Vertex[][]): Flatbush {
  const tree = new Flatbush(chunks.length);
  for (const chunk of chunks) {
    const xValues = chunk.map(vertex => vertex.x);
    const yValues = chunk.map(vertex => vertex.y);
    tree.add(
      Math.min(...xValues),
      Math.min(...yValues),
      Math.max(...xValues),
      Math.max(...yValues),
    );
  }
  tree.finish();
  return tree;
}

/** Returns the point of `chunk` that is closest to `point`. */
function matchChunk(
  chunk: readonly Vertex[],
  point: PlanePoint,
  metersPerUnit: number,
): TrackMatch {
  let minSquaredOffset = Infinity;
  let positionMeters = 0;
  for (let index = 1; index < chunk.length; index += 1) {
    const start = chunk[index - 1] as Vertex;
    const end = chunk[index] as Vertex;
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    // The ratio is NaN for a segment without length.
    const ratio = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy);
    const fraction = ratio > 0 ? Math.min(1, ratio) : 0;
    const offsetX = start.x + fraction * dx - point.x;
    const offsetY = start.y + fraction * dy - point.y;
    const squaredOffset = offsetX * offsetX + offsetY * offsetY;
    if (squaredOffset < minSquaredOffset) {
      minSquaredOffset = squaredOffset;
      positionMeters = interpolateLinear(start.positionMeters, end.positionMeters, fraction);
    }
  }
  return { positionMeters, offsetMeters: Math.sqrt(minSquaredOffset) * metersPerUnit };
}

/** Groups `matches` that follow each other on the track, and returns the closest of each group. */
function mergeAdjacentMatches(matches: readonly TrackMatch[]): TrackMatch[] {
  const sortedMatches = [...matches].sort(
    (left, right) => left.positionMeters - right.positionMeters,
  );
  const closestMatches: TrackMatch[] = [];
  let previousMeters = 0;
  for (const match of sortedMatches) {
    const closest = closestMatches.at(-1);
    if (!closest || match.positionMeters - previousMeters > MIN_MATCH_GAP_METERS) {
      closestMatches.push(match);
    } else if (match.offsetMeters < closest.offsetMeters) {
      closestMatches[closestMatches.length - 1] = match;
    }
    previousMeters = match.positionMeters;
  }
  return closestMatches;
}

/** Builds a spatial index of the line through `points`, of which there are at least two. */
export function buildTrackIndex(
  points: readonly TrackPoint[],
  positionsMeters: readonly number[],
): TrackIndex {
  const centerLon = points[0]?.[1] ?? 0;
  const vertices = points.map(([lat, lon], index): Vertex => {
    const { x, y } = projectToPlane(lat, lon, centerLon);
    return { x, y, positionMeters: positionsMeters[index] ?? 0 };
  });
  const chunks = splitIntoChunks(vertices);
  const tree = buildTree(chunks);

  function findNearestMatch({ lat, lon }: Coordinates): TrackMatch {
    const point = projectToPlane(lat, lon, centerLon);
    const [chunkIndex = 0] = tree.neighbors(point.x, point.y, 1);
    return matchChunk(chunks[chunkIndex] ?? [], point, getMetersPerPlaneUnit(lat));
  }

  function findMatchesWithin({ lat, lon }: Coordinates, maxOffsetMeters: number): TrackMatch[] {
    const point = projectToPlane(lat, lon, centerLon);
    const metersPerUnit = getMetersPerPlaneUnit(lat);
    const radius = (maxOffsetMeters + OFFSET_TOLERANCE_METERS) / metersPerUnit;
    const matches = tree
      .search(point.x - radius, point.y - radius, point.x + radius, point.y + radius)
      .map(chunkIndex => matchChunk(chunks[chunkIndex] ?? [], point, metersPerUnit));
    const minOffset = matches.reduce((min, match) => Math.min(min, match.offsetMeters), Infinity);
    if (minOffset > maxOffsetMeters) {
      return [];
    }
    const closeMatches = matches.filter(
      match => match.offsetMeters <= minOffset + OFFSET_TOLERANCE_METERS,
    );
    return mergeAdjacentMatches(closeMatches).slice(0, MAX_MATCH_COUNT);
  }

  function findMatches(coordinates: Coordinates): TrackMatch[] {
    const matches = findMatchesWithin(coordinates, TYPICAL_OFFSET_METERS);
    return matches.length > 0 ? matches : findMatchesWithin(coordinates, MAX_OFFSET_METERS);
  }

  return { findMatches, findNearestMatch };
}
