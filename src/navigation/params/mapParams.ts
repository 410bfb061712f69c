export type MapParams = Record<never, never>;
