import type { Entitlement } from '../../../database/schema/users';
import type { PaidLevel, PurchasableLevel } from '../../../services/billing';
import type { IsoDate } from '../../../utils/dates';
import type { Formatters } from '../../../utils/formatters';

export const LEVEL_NAMES: Record<Entitlement, string> = {
  free: 'Free',
  trial: 'Free trial',
  basic: 'Basic',
  plus: 'Plus',
};

interface UnverifiedStatus {
  kind: 'unverified';
  level: PaidLevel;
  /** 0 once the grace period has ended. */
  remainingDayCount: number;
  isSessionExpired: boolean;
}

export type SubscriptionStatus =
  | { kind: 'free' }
  | { kind: 'active'; level: PurchasableLevel; endDate: IsoDate | null }
  | { kind: 'expired'; endDate: IsoDate }
  | UnverifiedStatus;

interface StatusDescription {
  /** One or two words, for a settings row. */
  label: string;
  title: string;
  message: string;
}

function describeUnverifiedStatus(
  { level, remainingDayCount, isSessionExpired }: UnverifiedStatus,
  { formatCount }: Formatters,
): StatusDescription {
  const instruction = isSessionExpired ? 'Sign in again' : 'Go online';
  return {
    label: 'Not confirmed',
    title: `Couldn’t confirm ${LEVEL_NAMES[level]}`,
    message:
      remainingDayCount > 0
        ? `It works for ${formatCount(remainingDayCount, 'more day')}. ${instruction} to keep it.`
        : `${instruction} to get it back. Nothing was deleted.`,
  };
}

export function describeStatus(
  status: SubscriptionStatus,
  formatters: Formatters,
): StatusDescription {
  const { formatDate } = formatters;
  switch (status.kind) {
    case 'free':
      return { label: LEVEL_NAMES.free, title: 'You’re on Free', message: 'No time limit' };
    case 'active':
      return {
        label: LEVEL_NAMES[status.level],
        title: `You’re on ${status.level === 'trial' ? 'the free trial' : LEVEL_NAMES[status.level]}`,
        message: status.endDate
          ? `Active until ${formatDate(status.endDate, 'shortWithYear')}`
          : 'No end date',
      };
    case 'expired':
      return {
        label: 'Expired',
        title: `Expired on ${formatDate(status.endDate, 'shortWithYear')}`,
        message: 'You’re back on Free. Nothing was deleted.',
      };
    case 'unverified':
      return describeUnverifiedStatus(status, formatters);
  }
}
