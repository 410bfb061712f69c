import { connectBillingToDevServer } from '../../fakes/connectBillingToDevServer';
import type { FakeServices } from '../../fakes/createFakeServices';
import type { Services } from '../../../src/services/services';

/** Returns the stand-ins that need a browser; they replace those in `fakes`. */
export function createBrowserAccountServices(fakes: FakeServices): Partial<Services> {
  connectBillingToDevServer(fakes);
  return {};
}
