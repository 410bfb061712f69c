import type { Services } from '../../../src/services/services';
import type { FakeServices } from '../../fakes/createFakeServices';
import { createBrowserMessaging } from './browserMessaging';

/** Returns the stand-ins that need a browser; they replace those in `fakes`. */
export function createBrowserTodoServices(_fakes: FakeServices): Partial<Services> {
  return { messaging: createBrowserMessaging() };
}
