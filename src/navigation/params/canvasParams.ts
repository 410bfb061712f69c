export type CanvasParams = Record<never, never>;
