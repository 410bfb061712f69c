import type { ColorMatrix } from './colorMatrix';

export interface PhotoFilter {
  /** Stored as the media asset's `filter`. */
  name: string | null;
  label: string;
  /** Null leaves the pixels unchanged. */
  matrix: ColorMatrix | null;
}

export const NO_FILTER: PhotoFilter = { name: null, label: 'None', matrix: null };

export const PHOTO_FILTERS: readonly PhotoFilter[] = [
  NO_FILTER,
  {
    name: 'vivid',
    label: 'Vivid',
    matrix: [
      [1.4, -0.27, -0.03, -2],
      [-0.08, 1.21, -0.03, -2],
      [-0.08, -0.27, 1.45, -2],
    ],
  },
  {
    name: 'warm',
    label: 'Warm',
    matrix: [
      [1.08, 0.04, 0, 8],
      [0, 1.03, 0, 4],
      [0, 0.04, 0.82, 0],
    ],
  },
  {
    name: 'cool',
    label: 'Cool',
    matrix: [
      [0.86, 0, 0, 0],
      [0, 1, 0.02, 4],
      [0, 0.06, 1.06, 14],
    ],
  },
  {
    name: 'fade',
    label: 'Fade',
    matrix: [
      [0.6, 0.17, 0.02, 44],
      [0.05, 0.72, 0.02, 42],
      [0.05, 0.17, 0.56, 40],
    ],
  },
  {
    name: 'dusk',
    label: 'Dusk',
    matrix: [
      [1, 0.06, 0.02, 12],
      [0.02, 0.76, 0.02, 2],
      [0.06, 0.06, 0.8, 26],
    ],
  },
  {
    name: 'sepia',
    label: 'Sepia',
    matrix: [
      [0.33, 0.65, 0.16, 6],
      [0.29, 0.58, 0.14, 3],
      [0.23, 0.45, 0.11, 0],
    ],
  },
  {
    name: 'mono',
    label: 'Mono',
    matrix: [
      [0.24, 0.79, 0.08, -10],
      [0.24, 0.79, 0.08, -10],
      [0.24, 0.79, 0.08, -10],
    ],
  },
];
