import { useEffect, useState, type ReactNode } from 'react';
import { ErrorScreen } from '../components/common/ErrorScreen';
import { NewerSchemaError, prepareDatabase, type Database } from '../database/database';
import { DatabaseContext } from '../database/DatabaseContext';
import type { Services } from '../services/services';
import { useServices } from '../services/ServicesContext';

type OpenResult = { database: Database } | { failure: 'newerDatabase' | 'unreadableDatabase' };

async function openPreparedDatabase(services: Services): Promise<OpenResult> {
  try {
    const database = services.openDatabase();
    await prepareDatabase(database);
    return { database };
  } catch (error) {
    services.crashReporter.reportError(error, 'openDatabase');
    return { failure: error instanceof NewerSchemaError ? 'newerDatabase' : 'unreadableDatabase' };
  }
}

/** Renders `children` once the database is open and migrated. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [result, setResult] = useState<OpenResult | null>(null);

  useEffect(() => {
    if (result === null) {
      openPreparedDatabase(services).then(setResult);
    }
  }, [result, services]);

  if (result === null) {
    return null;
  }
  if ('failure' in result) {
    return <ErrorScreen cause={result.failure} onRetry={() => setResult(null)} />;
  }
  return <DatabaseContext value={result.database}>{children}</DatabaseContext>;
}
