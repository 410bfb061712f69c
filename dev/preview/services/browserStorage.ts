import { clear, del, entries, set } from 'idb-keyval';

export interface BrowserStorage {
  /** What IndexedDB held when the page loaded. */
  initialEntries: Map<string, unknown>;
  /** Stores the result of `getValue` once the current task ends; undefined deletes `key`. */
  scheduleWrite(key: string, getValue: () => unknown): void;
  flushWrites(): Promise<void>;
  /** Deletes every entry and ignores later writes. */
  eraseAll(): Promise<void>;
}

export async function openBrowserStorage(): Promise<BrowserStorage> {
  const pendingValues = new Map<string, () => unknown>();
  let lastWrite: Promise<unknown> = Promise.resolve();
  let isErased = false;

  async function flushWrites(): Promise<void> {
    for (const [key, getValue] of isErased ? [] : pendingValues) {
      const value = getValue();
      lastWrite = value === undefined ? del(key) : set(key, value);
    }
    pendingValues.clear();
    await lastWrite;
  }

  return {
    initialEntries: new Map(await entries<string, unknown>()),
    flushWrites,
    scheduleWrite(key, getValue) {
      if (pendingValues.size === 0) {
        setTimeout(flushWrites);
      }
      pendingValues.set(key, getValue);
    },
    eraseAll() {
      isErased = true;
      return clear();
    },
  };
}
