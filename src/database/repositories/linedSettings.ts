import type { Database } from '../database';
import { getSingleRow } from '../rows';
import { linedSettings, type LinedSettings } from '../schema/linedSettings';

export function getLinedSettings(database: Database): LinedSettings {
  return getSingleRow(database, linedSettings);
}

export function updateLinedSettings(database: Database, changes: Partial<LinedSettings>): void {
  database.update(linedSettings).set(changes).run();
}
