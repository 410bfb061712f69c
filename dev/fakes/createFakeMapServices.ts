import type { FakeCoreServices } from './createFakeCoreServices';

export type FakeMapServices = object;

export function createFakeMapServices(_core: FakeCoreServices): FakeMapServices {
  return {};
}
