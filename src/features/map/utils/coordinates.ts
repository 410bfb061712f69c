import type { Coordinates } from '../../../utils/geodesy';

/** About one metre. */
const FULL_FRACTION_DIGITS = 5;

const SIGNED_PAIR = /^([+-]?\d+(?:\.\d+)?)°?[\s,;]+([+-]?\d+(?:\.\d+)?)°?$/;
const LEADING_HEMISPHERES = /^([NS])(.+)([EW])(.+)$/;
const TRAILING_HEMISPHERES = /^(.+)([NS])(.+)([EW])$/;
const ANGLE_SEPARATORS = /[\s,;°º'"′″’”]+/g;
/** Degrees, minutes and seconds, of which only the last given may have a fraction. */
const ANGLE = /^\d+( \d+){0,2}(\.\d+)?$/;

/** "46.93830, -121.86210": decimal points in every locale, because other apps must parse it. */
export function formatCoordinates(
  { lat, lon }: Coordinates,
  fractionDigits = FULL_FRACTION_DIGITS,
): string {
  return `${lat.toFixed(fractionDigits)}, ${lon.toFixed(fractionDigits)}`;
}

/** Returns signed degrees, or NaN when `text` is not an angle. */
function parseAngle(text = '', hemisphere = ''): number {
  const angleText = text.replace(ANGLE_SEPARATORS, ' ').trim();
  const [degrees = 0, minutes = 0, seconds = 0] = angleText.split(' ').map(Number);
  if (!ANGLE.test(angleText) || minutes >= 60 || seconds >= 60) {
    return NaN;
  }
  const sign = hemisphere === 'S' || hemisphere === 'W' ? -1 : 1;
  return sign * (degrees + minutes / 60 + seconds / 3600);
}

function parsePair(text: string): Coordinates | null {
  const signedPair = SIGNED_PAIR.exec(text);
  if (signedPair) {
    return { lat: Number(signedPair[1]), lon: Number(signedPair[2]) };
  }
  const angles = TRAILING_HEMISPHERES.exec(text.replace(LEADING_HEMISPHERES, '$2$1$4$3'));
  return angles && { lat: parseAngle(angles[1], angles[2]), lon: parseAngle(angles[3], angles[4]) };
}

/**
 * Parses a latitude and a longitude, either as signed decimal degrees or with hemisphere letters
 * and optional minutes and seconds. Returns null for anything else.
 */
export function parseCoordinates(input: string): Coordinates | null {
  const text = input.replace(/[()]/g, ' ').replace(/[−–]/g, '-').trim().toUpperCase();
  const hasDecimalPoint = text.includes('.');
  const coordinates = parsePair(hasDecimalPoint ? text : text.replace(/(\d),(\d+)/g, '$1.$2'));
  const isInRange =
    coordinates && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lon) <= 180;
  return isInRange ? coordinates : null;
}
