export type Limit = 'activeTrips' | 'canvases' | 'waypoints' | 'linedPanels' | 'cloudBackup';

/** Thrown by a write that the current entitlement does not allow. */
export class LimitError extends Error {
  readonly limit: Limit;
  readonly tripId: string | undefined;

  constructor(limit: Limit, tripId?: string) {
    super(`the entitlement does not allow exceeding the limit ${limit}`);
    this.name = 'LimitError';
    this.limit = limit;
    this.tripId = tripId;
  }
}
