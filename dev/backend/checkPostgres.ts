// Runs before the server's tests, so that a missing PostgreSQL is reported once and not per test.
import { runCommand } from '../../server/src/commands/runCommand';
import { checkPostgres } from './devDatabases';

runCommand(checkPostgres);
