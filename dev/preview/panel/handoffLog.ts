import { create } from 'zustand';

const MAX_ENTRY_COUNT = 3;

export const useHandoffLog = create<string[]>(() => []);

/** Shows in the panel what a phone would have opened in another app. */
export function logHandoff(description: string): void {
  useHandoffLog.setState(entries => [description, ...entries].slice(0, MAX_ENTRY_COUNT), true);
}
