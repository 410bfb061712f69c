import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibreMap } from 'maplibre-gl';
import type { OverlaySource } from './style/overlayLayers';

export function setFeatures(map: MapLibreMap, sourceId: OverlaySource, features: Feature[]): void {
  map.getSource<GeoJSONSource>(sourceId)?.setData({ type: 'FeatureCollection', features });
}
