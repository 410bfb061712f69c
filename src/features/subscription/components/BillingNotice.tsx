import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactNode } from 'react';
import { Banner } from '../../../components/ui/Banner';
import type { BillingOutcome } from '../hooks/useBillingAction';

const NOTICES: Partial<Record<BillingOutcome, ComponentProps<typeof Banner>>> = {
  pending: {
    tone: 'primary',
    icon: Hourglass,
    title: 'Waiting for approval',
    message: 'Your level starts once the purchase is approved.',
  },
  cancelled: {
    tone: 'neutral',
    icon: Info,
    title: 'Purchase cancelled',
    message: 'Your level hasn’t changed.',
  },
  nothingToRestore: {
    tone: 'neutral',
    icon: Info,
    title: 'Nothing to restore',
    message: 'We found no active trial or subscription.',
  },
  trialUnavailable: {
    tone: 'neutral',
    icon: Info,
    title: 'The trial isn’t available',
    message: 'This account has already had a trial or a subscription.',
  },
  serviceUnavailable: {
    tone: 'danger',
    icon: CircleAlert,
    title: 'That didn’t go through',
    message: 'Check your connection and try again.',
  },
};

interface BillingNoticeProps {
  outcome: BillingOutcome;
  onRetry(): void;
}

/** Explains a purchase or restore that left the entitlement unchanged. */
export function BillingNotice({ outcome, onRetry }: BillingNoticeProps): ReactNode {
  const notice = NOTICES[outcome];
  const action =
    outcome === 'serviceUnavailable' ? { label: 'Retry', onPress: onRetry } : undefined;
  return notice ? <Banner {...notice} action={action} /> : null;
}
