import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeBilling, type FakeBilling } from './fakeBilling';

export interface FakeAccountServices {
  billing: FakeBilling;
}

export function createFakeAccountServices(core: FakeCoreServices): FakeAccountServices {
  return { billing: createFakeBilling(core.device, core.clock) };
}
