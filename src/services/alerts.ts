export interface AlertPermission {
  /** Android reports `denied` before the first request too. */
  status: 'undetermined' | 'granted' | 'denied';
  /** False when Android withholds exact alarms, which lets it deliver an alert late. */
  hasExactTiming: boolean;
}

export interface Alert {
  id: string;
  title: string;
  body: string;
  timestamp: number;
  /** Requires `hasExactTiming`; without it Android drops the alert and reports no error. */
  isExact: boolean;
}

/** Local notifications. */
export interface Alerts {
  getPermission(): Promise<AlertPermission>;
  /** Shows the system prompt unless the hiker has already answered it. */
  requestPermission(): Promise<AlertPermission>;
  openExactTimingSettings(): Promise<void>;
  /** Returns the ids of the alerts that are scheduled and not yet delivered. */
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending alert with the same id. Rejects unless `timestamp` is in the future. */
  scheduleAlert(alert: Alert): Promise<void>;
  cancelAlert(alertId: string): Promise<void>;
  /**
   * Calls `listener` when an alert is tapped, and at once for a tap that had no listener, such as
   * the one that launched the app. Returns its remover.
   */
  addTapListener(listener: (alertId: string) => void): () => void;
}
