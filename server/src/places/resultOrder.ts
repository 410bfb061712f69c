import type { PlaceMatch } from '../database/placeSearch';

// About 5 km. Gazetteers disagree by less than this about the position of a town or a lake.
const DUPLICATE_TOLERANCE_DEGREES = 0.05;

function getSourceName(place: PlaceMatch): string {
  return place.id.slice(0, place.id.indexOf(':') + 1);
}

function isSamePlace(left: PlaceMatch, right: PlaceMatch): boolean {
  if (getSourceName(left) === getSourceName(right)) {
    return left.id === right.id;
  }
  return (
    left.searchName === right.searchName &&
    left.kind === right.kind &&
    Math.hypot(left.lat - right.lat, left.lon - right.lon) < DUPLICATE_TOLERANCE_DEGREES
  );
}

/** Keeps the first of the matches that describe one place, also when two gazetteers list it. */
export function removeDuplicates(matches: PlaceMatch[]): PlaceMatch[] {
  return matches.filter(
    (match, index) => matches.findIndex(other => isSamePlace(match, other)) === index,
  );
}

/** Moves each natural feature in front of the first town that has the same name. */
export function moveFeaturesBeforeTowns(matches: PlaceMatch[]): PlaceMatch[] {
  const orderedMatches: PlaceMatch[] = [];
  for (const match of matches) {
    const isNaturalFeature = match.kind !== 'town' && match.kind !== 'other';
    const townIndex = orderedMatches.findIndex(
      other => other.kind === 'town' && other.searchName === match.searchName,
    );
    if (isNaturalFeature && townIndex !== -1) {
      orderedMatches.splice(townIndex, 0, match);
    } else {
      orderedMatches.push(match);
    }
  }
  return orderedMatches;
}
