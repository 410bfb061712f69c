export type BackupParams = {
  /** `tripId` is the only trip that starts out selected. */
  Restore: { tripId?: string };
};
