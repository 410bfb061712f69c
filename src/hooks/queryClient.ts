import { QueryClient, type Query } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

declare module '@tanstack/react-query' {
  interface Register {
    /** The tables that a local query reads; a write to one of them refreshes the query. */
    queryMeta: { tables?: readonly Table[] };
  }
}

// A cached mutation retains its input, which can be a whole imported file.
const MUTATION_CACHE_MS = 500;

export function createQueryClient(): QueryClient {
  // The default network mode would pause local reads and writes while the phone is offline.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_CACHE_MS },
    },
  });
}

/** Reads the mounted queries on `changedTables` again, and drops the cached ones. */
export async function refreshQueries(
  queryClient: QueryClient,
  changedTables: readonly Table[],
): Promise<void> {
  const readsChangedTable = (query: Query): boolean =>
    query.meta?.tables?.some(table => changedTables.includes(table)) ?? false;
  queryClient.removeQueries({ predicate: readsChangedTable, type: 'inactive' });
  await queryClient.invalidateQueries({ predicate: readsChangedTable });
}
