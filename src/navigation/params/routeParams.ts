export type RouteParams = Record<never, never>;
