import type { AccountServices } from '../accountServices';
import type { CoreServices } from '../services';

export function createAccountServices(_core: CoreServices): AccountServices {
  return {};
}
