export type TodoServices = object;
