import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeTodoServices = object;

export function createFakeTodoServices(_core: FakeCoreServices): FakeTodoServices {
  return {};
}
