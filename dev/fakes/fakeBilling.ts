import { millisecondsInDay } from 'date-fns/constants';
import {
  BillingError,
  TRIAL_DAY_COUNT,
  type BillingService,
  type EntitlementGrant,
  type LevelOffer,
  type PurchaseResult,
} from '../../src/services/billing';
import type { Clock } from '../../src/services/clock';
import type { BillingScenario, FakeDevice } from './fakeDevice';

const LEVEL_OFFERS: LevelOffer[] = [
  { level: 'basic', monthlyPrice: '$1.99' },
  { level: 'plus', monthlyPrice: '$3.99' },
];

/** The days from the selection of a scenario to its expiry. */
const EXPIRY_DAY_COUNTS = { trial: TRIAL_DAY_COUNT, basic: 365, plus: 365, expired: -1 };

export interface FakeBilling extends BillingService {
  /** How `purchase` ends. A completed purchase selects its level as the billing scenario. */
  purchaseOutcome: PurchaseResult['status'] | 'failed';
}

/** Returns a store that follows the device's billing scenario. It needs no account or network. */
export function createFakeBilling(device: FakeDevice, clock: Clock): FakeBilling {
  let scenarioSelectedAt = clock.getNow();
  device.subscribe((state, previousState) => {
    if (state.billingScenario !== previousState.billingScenario) {
      scenarioSelectedAt = clock.getNow();
    }
  });

  async function fetchScenario(): Promise<Exclude<BillingScenario, 'error'>> {
    const { billingScenario } = device.getState();
    if (billingScenario === 'error') {
      throw new BillingError('serviceUnavailable');
    }
    return billingScenario;
  }

  async function fetchGrant(): Promise<EntitlementGrant> {
    const scenario = await fetchScenario();
    if (scenario === 'free') {
      return { entitlement: 'free', expiresAt: null };
    }
    const expiresAt = scenarioSelectedAt + EXPIRY_DAY_COUNTS[scenario] * millisecondsInDay;
    const hasExpired = scenario === 'expired' || clock.getNow() >= expiresAt;
    return { entitlement: hasExpired ? 'free' : scenario, expiresAt };
  }

  const billing: FakeBilling = {
    purchaseOutcome: 'completed',
    getLevels: () => fetchScenario().then(() => LEVEL_OFFERS),
    trialEligible: async () => (await fetchScenario()) === 'free',
    async purchase(level) {
      const scenario = await fetchScenario();
      if (billing.purchaseOutcome === 'failed') {
        throw new BillingError('serviceUnavailable');
      }
      if (billing.purchaseOutcome !== 'completed') {
        return { status: billing.purchaseOutcome };
      }
      if (level === 'trial' && scenario !== 'free') {
        throw new BillingError('trialUnavailable');
      }
      device.setState({ billingScenario: level });
      return { status: 'completed', grant: await fetchGrant() };
    },
    restore: fetchGrant,
    currentEntitlement: fetchGrant,
  };
  return billing;
}
