import type { Entitlement } from '../../../database/schema/users';
import {
  TRIAL_DAY_COUNT,
  type LevelOffer,
  type PaidLevel,
  type PurchasableLevel,
} from '../../../services/billing';
import { LEVEL_NAMES } from './subscriptionStatus';

interface PurchaseOption {
  level: PurchasableLevel;
  label: string;
  terms: string;
  isAvailable: boolean;
}

export const TRIAL_OPTION: PurchaseOption = {
  level: 'trial',
  label: `Start ${TRIAL_DAY_COUNT}-day free trial`,
  terms: 'Everything in Basic. No charge, and it ends by itself.',
  isAvailable: true,
};

/** Returns the offer of `level` to a hiker who holds `entitlement`. */
export function getPaidOption(
  level: PaidLevel,
  levels: readonly LevelOffer[],
  entitlement: Entitlement,
): PurchaseOption {
  const levelName = LEVEL_NAMES[level];
  const monthlyPrice = levels.find(offer => offer.level === level)?.monthlyPrice ?? null;

  if (entitlement === level || entitlement === 'plus') {
    return {
      level,
      label: entitlement === level ? 'Your current level' : 'Included in Plus',
      terms: 'Your trips stay on this phone when it ends.',
      isAvailable: false,
    };
  }
  if (monthlyPrice === null) {
    return {
      level,
      label: `${levelName} isn’t on sale yet`,
      terms: `If your account already has ${levelName}, restore it below.`,
      isAvailable: false,
    };
  }
  return {
    level,
    label: `Subscribe to ${levelName}`,
    terms: `${levelName} costs ${monthlyPrice} a month.`,
    isAvailable: true,
  };
}
