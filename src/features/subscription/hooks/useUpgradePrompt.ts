import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { useDatabase } from '../../../database/DatabaseContext';
import { getUser } from '../../../database/repositories/users';
import { useNextFocus } from '../../../hooks/useNextFocus';
import { useServices } from '../../../services/ServicesContext';
import type { Limit } from '../../../utils/LimitError';
import { getEffectiveEntitlement } from '../utils/entitlement';
import { isLimitLifted } from '../utils/limits';

interface UpgradePrompt {
  limit: Limit;
  tripId?: string;
  /** Runs when the hiker returns to the calling screen with `limit` lifted. */
  onUpgraded?(): void;
}

/** Returns a function that opens the subscription screen for a limit. */
export function useUpgradePrompt(): (prompt: UpgradePrompt) => void {
  const navigation = useNavigation();
  const runOnNextFocus = useNextFocus();
  const database = useDatabase();
  const { clock } = useServices();

  return useLatestCallback(({ limit, tripId, onUpgraded }: UpgradePrompt) => {
    runOnNextFocus(() => {
      if (isLimitLifted(getEffectiveEntitlement(getUser(database), clock.getNow()), limit)) {
        onUpgraded?.();
      }
    });
    navigation.navigate('Subscription', { limit, tripId });
  });
}
