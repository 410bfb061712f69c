import { canvasColors, themes } from '../../../src/theme/tokens';

// The map has one palette, because its snapshots go on journal paper.

export const mapColors = {
  land: '#d5e2bf',
  field: '#e2e6c0',
  meadow: '#d8e4b6',
  forest: '#b7d2a3',
  rock: '#dcd8d0',
  residential: '#eee2d2',
  building: '#d3c4b1',
  glacier: '#f6fbff',
  glacierOutline: '#b6d3e2',
  water: '#a5cde0',
  shore: '#78b0cc',
  boundary: '#8a7590',
  roadCasing: '#a8987a',
  highway: '#ecb877',
  majorRoad: '#fff4d6',
  minorRoad: '#ffffff',
  forestRoad: '#7d6b45',
  trail: '#b8432b',
  contour: '#8b6f42',
  hillShadow: '#4a5c48',
  hillHighlight: '#fffdf0',
  halo: 'rgba(251, 249, 240, 0.88)',
  roadLabel: '#77664a',
  riverLabel: '#35708f',
  waterLabel: '#2f6a8a',
  regionLabel: '#7d7082',
  rangeLabel: '#5c6a44',
  town: '#33392f',
  peak: '#54402b',
};

export const overlayColors = {
  route: themes.light.colors.primary,
  visitedLeg: themes.dark.colors.primary,
  place: canvasColors.inks.rust,
  surface: themes.light.colors.card,
  text: themes.light.colors.text,
  shadow: 'rgba(15, 18, 24, 0.3)',
  attributionBackground: 'rgba(255, 255, 255, 0.8)',
};

export const FONT_FAMILY = "'Source Sans 3'";

/** Without glyph files, MapLibre takes the weight and style from the first name of a font stack. */
export const labelFonts = {
  regular: [FONT_FAMILY],
  semibold: ['Semibold', FONT_FAMILY],
  italic: ['Italic', FONT_FAMILY],
};
