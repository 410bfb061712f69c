import { listActiveTripIds } from '../../../database/repositories/trips';
import { trips } from '../../../database/schema/trips';
import type { Entitlement } from '../../../database/schema/users';
import { useClockValue, useToday } from '../../../hooks/useClock';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useUser } from '../../../hooks/useUser';
import { getEffectiveEntitlement } from '../utils/entitlement';
import { isTripReadOnly } from '../utils/limits';

/** Returns the entitlement in force, from the database and without waiting for the network. */
export function useEntitlement(): Entitlement {
  const user = useUser();
  return useClockValue(clock => getEffectiveEntitlement(user, clock.getNow()));
}

export function useActiveTripIds(): string[] {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['activeTripIds', today],
    tables: [trips],
    read: database => listActiveTripIds(database, today),
  });
}

export function useIsTripReadOnly(tripId: string): boolean {
  return isTripReadOnly(useEntitlement(), useActiveTripIds(), tripId);
}
