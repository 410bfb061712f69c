import type { AccountServices } from '../accountServices';
import type { CoreServices } from '../services';
import { createBilling } from './billing';

export function createAccountServices(core: CoreServices): AccountServices {
  return { billing: createBilling(core.httpClient, core.credentialStore) };
}
