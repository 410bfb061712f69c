import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../../components/common/toasts';
import { useUpdateUser } from '../../../hooks/useUser';
import {
  BillingError,
  type BillingErrorReason,
  type BillingService,
  type PurchasableLevel,
  type PurchaseResult,
} from '../../../services/billing';
import { useServices } from '../../../services/ServicesContext';
import { useSignInPrompt } from '../../auth/hooks/useSignInPrompt';
import { buildVerifiedRecord } from '../utils/entitlement';
import { LEVEL_NAMES } from '../utils/subscriptionStatus';

/** The purchase of a level, or a restore. */
export type BillingAction = PurchasableLevel | 'restore';

type BillingResult = PurchaseResult | { status: 'nothingToRestore' | BillingErrorReason };

export type BillingOutcome = BillingResult['status'];

export interface BillingAttempt {
  action: BillingAction;
  /** Null while the action runs. */
  outcome: BillingOutcome | null;
}

interface BillingActionControls {
  runAction(action: BillingAction): void;
  lastAttempt: BillingAttempt | null;
}

async function restorePurchases(billing: BillingService): Promise<BillingResult> {
  const grant = await billing.restore();
  return grant.entitlement === 'free'
    ? { status: 'nothingToRestore' }
    : { status: 'completed', grant };
}

/** Buys or restores a level and stores it. An action that needs an account resumes after sign-in. */
export function useBillingAction(): BillingActionControls {
  const { billing, crashReporter } = useServices();
  const updateUser = useUpdateUser();
  const promptSignIn = useSignInPrompt();

  const { mutate, variables, data } = useMutation({
    async mutationFn(action: BillingAction): Promise<BillingResult> {
      try {
        return await (action === 'restore' ? restorePurchases(billing) : billing.purchase(action));
      } catch (error) {
        if (error instanceof BillingError) {
          return { status: error.reason };
        }
        crashReporter.reportError(error, 'runBillingAction');
        return { status: 'serviceUnavailable' };
      }
    },
    onSuccess(result) {
      if (result.status === 'completed') {
        const levelName = LEVEL_NAMES[result.grant.entitlement];
        showToast({ type: 'success', message: `${levelName} is active` });
        updateUser(buildVerifiedRecord(result.grant));
      }
    },
  });

  function runAction(action: BillingAction): void {
    // Unlike the callback above, this one is skipped once the screen has closed.
    mutate(action, {
      onSuccess(result) {
        if (result.status === 'signInRequired') {
          promptSignIn({ onSignedIn: () => runAction(action) });
        }
      },
    });
  }

  return {
    runAction,
    lastAttempt: variables ? { action: variables, outcome: data?.status ?? null } : null,
  };
}
