import type { Database } from '../database';
import { getSingleRow } from '../rows';
import { preferences, type Preferences } from '../schema/preferences';

export function getPreferences(database: Database): Preferences {
  return getSingleRow(database, preferences);
}

export function updatePreferences(database: Database, changes: Partial<Preferences>): void {
  database.update(preferences).set(changes).run();
}
