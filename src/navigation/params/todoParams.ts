export type TodoParams = Record<never, never>;
