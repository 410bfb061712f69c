import type { BillingService } from './billing';

export interface AccountServices {
  billing: BillingService;
}
