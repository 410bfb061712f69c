export type GearParams = Record<never, never>;
