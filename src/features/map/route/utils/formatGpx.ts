import type { TrackPoint } from '../../../../database/schema/tracks';
import type { GpxTrack, GpxWaypoint } from '../../utils/parseGpx';

export const GPX_CREATOR = 'Ridgenote';

// XML 1.0 cannot represent these, even as character references.
const FORBIDDEN_CHARACTERS = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ufffe\uffff]/g;

function escapeXml(text: string): string {
  return text
    .replace(FORBIDDEN_CHARACTERS, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\r/g, '&#13;');
}

/** GPX forbids the exponent that `String` writes for a value near zero. */
function formatDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(20) : text;
}

function formatPoint(tagName: string, [lat, lon, elevation]: TrackPoint, children = ''): string {
  const coordinates = `lat="${formatDecimal(lat)}" lon="${formatDecimal(lon)}"`;
  const elevationElement = elevation === null ? '' : `<ele>${formatDecimal(elevation)}</ele>`;
  return `<${tagName} ${coordinates}>${elevationElement}${children}</${tagName}>`;
}

function formatWaypoint({ name, lat, lon, elevationMeters, note }: GpxWaypoint): string {
  const nameElement = `<name>${escapeXml(name)}</name>`;
  const noteElement = note === '' ? '' : `<desc>${escapeXml(note)}</desc>`;
  return formatPoint('wpt', [lat, lon, elevationMeters], nameElement + noteElement);
}

function formatTrack({ name, points }: GpxTrack): string {
  const pointLines = points.map(point => formatPoint('trkpt', point)).join('\n');
  return `<trk><name>${escapeXml(name)}</name><trkseg>\n${pointLines}\n</trkseg></trk>`;
}

/** Returns a GPX 1.1 document. */
export function formatGpx(waypoints: readonly GpxWaypoint[], track: GpxTrack | null): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx version="1.1" creator="${GPX_CREATOR}" xmlns="http://www.topografix.com/GPX/1/1">`,
    ...waypoints.map(formatWaypoint),
    ...(track ? [formatTrack(track)] : []),
    '</gpx>\n',
  ].join('\n');
}
