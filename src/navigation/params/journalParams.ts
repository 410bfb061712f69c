export type JournalParams = Record<never, never>;
