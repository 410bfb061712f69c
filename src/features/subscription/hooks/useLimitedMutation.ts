import type { Database } from '../../../database/database';
import {
  useDatabaseMutation,
  type DatabaseMutation,
  type DatabaseMutationOptions,
} from '../../../hooks/useDatabaseMutation';
import { useServices } from '../../../services/ServicesContext';
import { LimitError } from '../../../utils/LimitError';
import { createLimitGuard, type LimitGuard } from '../utils/limitGuard';
import { useUpgradePrompt } from './useUpgradePrompt';

interface LimitedMutationOptions<Input, Result> extends Omit<
  DatabaseMutationOptions<Input, Result>,
  'write' | 'handleError'
> {
  write(transaction: Database, input: Input, guard: LimitGuard): Result;
}

/**
 * A database mutation that is subject to the free limits. When `guard` refuses the write, the
 * subscription screen opens, and the write continues after a trial or a purchase.
 */
export function useLimitedMutation<Input, Result = void>({
  write,
  ...options
}: LimitedMutationOptions<Input, Result>): DatabaseMutation<Input, Result> {
  const { clock } = useServices();
  const promptUpgrade = useUpgradePrompt();

  return useDatabaseMutation<Input, Result>({
    ...options,
    write: (transaction, input) => write(transaction, input, createLimitGuard(transaction, clock)),
    handleError(error, retry) {
      if (!(error instanceof LimitError)) {
        return false;
      }
      promptUpgrade({ limit: error.limit, tripId: error.tripId, onUpgraded: retry });
      return true;
    },
  });
}
