export interface Lifecycle {
  /** Calls `listener` each time the app returns to the foreground. Returns its remover. */
  addForegroundListener(listener: () => void): () => void;
  /** Calls `listener` each time the app leaves the foreground. Returns its remover. */
  addBackgroundListener(listener: () => void): () => void;
}
