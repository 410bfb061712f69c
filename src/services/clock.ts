export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getNow(): number;
  /** Returns the device's current IANA zone. */
  getTimeZone(): string;
  /** Calls `listener` whenever the minute or the zone may have changed. Returns its remover. */
  subscribe(listener: () => void): () => void;
}
