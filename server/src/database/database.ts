import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';
import { SECOND_MS } from '../durations';

const DEFAULT_CONNECTION_TIMEOUT_MS = 5 * SECOND_MS;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQL_STATE = /^(08|53|57)/;

/** The pool or one transaction. */
export interface Queryable {
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  /** Commits when `action` resolves, and rolls back when it rejects. */
  runTransaction<Result>(action: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  checkConnection(): Promise<void>;
  close(): Promise<void>;
}

interface DatabaseTimeouts {
  /** Includes the wait for a free connection of the pool. */
  connectionTimeoutMs?: number;
  /** Unlimited by default. */
  queryTimeoutMs?: number;
}

export class DatabaseUnavailableError extends Error {
  override readonly name = 'DatabaseUnavailableError';

  constructor(cause: NodeJS.ErrnoException) {
    // The AggregateError for a host with several addresses has a code but no message.
    super(`PostgreSQL at DATABASE_URL is unavailable: ${cause.message || cause.code}`, { cause });
  }
}

function throwUnavailableError(cause: Error): never {
  throw new DatabaseUnavailableError(cause);
}

function throwQueryError(error: Error): never {
  // Anything but a DatabaseError comes from the socket or from a timeout.
  if (error instanceof DatabaseError && !UNAVAILABLE_SQL_STATE.test(error.code ?? '')) {
    throw error;
  }
  throwUnavailableError(error);
}

function wrapClient(client: PoolClient): Queryable {
  return {
    query: (sql, values) => client.query(sql, values).then(({ rows }) => rows, throwQueryError),
  };
}

/** Returns a pool that connects on demand, so it recovers when PostgreSQL restarts. */
export function createDatabase(
  databaseUrl: string,
  { connectionTimeoutMs = DEFAULT_CONNECTION_TIMEOUT_MS, queryTimeoutMs }: DatabaseTimeouts = {},
): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: connectionTimeoutMs,
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    idle_in_transaction_session_timeout: queryTimeoutMs,
    // Compiling a place search takes longer than running it.
    options: '-c jit=off',
  });
  // An `error` event without a listener ends the process. The pool discards the broken client,
  // and a query on it rejects.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));

  async function runOnConnection<Result>(
    action: (connection: Queryable) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(throwUnavailableError);
    try {
      const result = await action(wrapClient(client));
      client.release();
      return result;
    } catch (error) {
      const isBroken = error instanceof DatabaseUnavailableError;
      client.release(isBroken);
      throw error;
    }
  }

  return {
    query: (sql, values) => runOnConnection(connection => connection.query(sql, values)),
    runTransaction: action =>
      runOnConnection(async transaction => {
        await transaction.query('BEGIN');
        try {
          const result = await action(transaction);
          await transaction.query('COMMIT');
          return result;
        } catch (error) {
          // Closing a broken connection rolls its transaction back.
          if (!(error instanceof DatabaseUnavailableError)) {
            await transaction.query('ROLLBACK');
          }
          throw error;
        }
      }),
    async checkConnection() {
      await runOnConnection(connection => connection.query('SELECT 1'));
    },
    close: () => pool.end(),
  };
}

/** Runs `action` on a pool that is closed afterwards. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  action: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(databaseUrl);
  try {
    return await action(database);
  } finally {
    await database.close();
  }
}
