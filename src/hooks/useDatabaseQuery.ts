import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import type { Database } from '../database/database';
import { useDatabase } from '../database/DatabaseContext';

interface DatabaseQueryOptions<Data> {
  /** Includes every value that `read` depends on. */
  queryKey: QueryKey;
  /** The tables that `read` selects from. */
  tables: readonly Table[];
  /** Returns null, not undefined, for a missing record. */
  read(database: Database): Data;
}

/**
 * Returns the result of `read`, kept current as `tables` change. SQLite is synchronous, so the
 * first render has the data and there is no loading state. A failed read reaches the error boundary.
 */
export function useDatabaseQuery<Data>({
  queryKey,
  tables,
  read,
}: DatabaseQueryOptions<Data>): Data {
  const database = useDatabase();
  const { data } = useQuery({
    queryKey,
    queryFn: () => read(database),
    initialData: () => read(database),
    staleTime: Infinity,
    throwOnError: true,
    meta: { tables },
  });
  return data as Data;
}
