import { getPreferences, updatePreferences } from '../database/repositories/preferences';
import { preferences, type Preferences } from '../database/schema/preferences';
import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function usePreferences(): Preferences {
  return useDatabaseQuery({
    queryKey: ['preferences'],
    tables: [preferences],
    read: getPreferences,
  });
}

export function useUpdatePreferences(): DatabaseMutation<Partial<Preferences>> {
  return useDatabaseMutation({
    operation: 'updatePreferences',
    tables: [preferences],
    write: updatePreferences,
  });
}
