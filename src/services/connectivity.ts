/** `wifi` stands for any connection that is not metered. */
export type ConnectionType = 'offline' | 'cellular' | 'wifi';

export interface Connectivity {
  getConnectionType(): ConnectionType;
  /** Calls `listener` when the connection type changes. Returns its remover. */
  subscribe(listener: () => void): () => void;
}
