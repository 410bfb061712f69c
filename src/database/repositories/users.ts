import type { Database } from '../database';
import { getSingleRow } from '../rows';
import { users, type User } from '../schema/users';

export function getUser(database: Database): User {
  return getSingleRow(database, users);
}

export function updateUser(database: Database, changes: Partial<User>): void {
  database.update(users).set(changes).run();
}
