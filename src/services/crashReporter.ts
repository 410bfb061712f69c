export interface CrashReporter {
  /** Reports a caught `error`. `operation` is a constant name such as `saveTrip`, never user data. */
  reportError(error: unknown, operation: string): void;
}
