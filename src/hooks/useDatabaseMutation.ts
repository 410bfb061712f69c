import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';
import useLatestCallback from 'use-latest-callback';
import type { Database } from '../database/database';
import { useDatabase } from '../database/DatabaseContext';
import { refreshQueries } from './queryClient';
import { useErrorToast } from './useErrorToast';

export interface DatabaseMutationOptions<Input, Result> {
  /** Names the action in crash reports. */
  operation: string;
  /** The tables that `write` changes, cascades included. */
  tables: readonly Table[];
  /** Runs in one transaction; throwing rolls it back. */
  write(transaction: Database, input: Input): Result;
  /** Runs after every successful write, before the caller's `onSuccess`. */
  onWritten?(result: Result, input: Input): void;
  /** Returns true when it has handled `error`, which then gets no toast. */
  handleError?(error: unknown, retry: () => void): boolean;
}

/** Keeps its identity across renders. `onSuccess` also runs when a retry succeeds. */
export type DatabaseMutation<Input, Result = void> = (
  input: Input,
  onSuccess?: (result: Result) => void,
) => void;

/** Returns a function that performs one user action. A failed write shows a toast with Retry. */
export function useDatabaseMutation<Input, Result = void>(
  options: DatabaseMutationOptions<Input, Result>,
): DatabaseMutation<Input, Result> {
  const { operation, tables, write, onWritten, handleError } = options;
  const database = useDatabase();
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const { mutateAsync } = useMutation({
    mutationFn: async (input: Input) =>
      database.transaction(transaction => write(transaction, input)),
    onSuccess: () => refreshQueries(queryClient, tables),
  });

  return useLatestCallback(function runMutation(
    input: Input,
    onSuccess?: (result: Result) => void,
  ): void {
    const retry = (): void => runMutation(input, onSuccess);
    mutateAsync(input).then(
      result => {
        onWritten?.(result, input);
        onSuccess?.(result);
      },
      (error: unknown) => {
        if (!handleError?.(error, retry)) {
          showErrorToast(error, { operation, message: 'Couldn’t save your change.', retry });
        }
      },
    );
  });
}
