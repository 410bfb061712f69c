import type { ExpressionSpecification } from 'maplibre-gl';

/** Interpolates linearly between `[zoom, value]` stops. */
export function interpolateByZoom(...stops: [number, number][]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export function hasValue(property: string, ...values: string[]): ExpressionSpecification {
  return ['match', ['get', property], values, true, false];
}

export function hasKind(...kinds: string[]): ExpressionSpecification {
  return hasValue('kind', ...kinds);
}

export function hasGeometry(type: 'Point' | 'LineString' | 'Polygon'): ExpressionSpecification {
  return ['==', ['geometry-type'], type];
}
