import { useMutation } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

interface ReconcilerOptions {
  /** Names the reconciler in crash reports; unique in the app. */
  operation: string;
  /** A write to one of these starts a run. */
  tables: readonly Table[];
  /** Idempotent: makes something outside the database agree with the database. */
  reconcile(): Promise<void>;
}

/**
 * Runs `reconcile` at launch, on every return to the foreground and after each write to `tables`.
 * Runs never overlap. Returns a function that requests a further run.
 */
export function useReconciler({ operation, tables, reconcile }: ReconcilerOptions): () => void {
  const { crashReporter, lifecycle } = useServices();
  const { mutate: requestRun } = useMutation({
    scope: { id: operation },
    mutationFn: () => reconcile(),
    onError: error => crashReporter.reportError(error, operation),
  });
  // Each refresh of this query yields a new value.
  const tableRevision = useDatabaseQuery({
    queryKey: ['tableRevision', operation],
    tables,
    read: () => Symbol(operation),
  });

  useEffect(() => requestRun(), [requestRun, tableRevision]);
  useEffect(() => lifecycle.addForegroundListener(() => requestRun()), [lifecycle, requestRun]);

  return requestRun;
}
