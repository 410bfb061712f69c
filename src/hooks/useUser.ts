import { getUser, updateUser } from '../database/repositories/users';
import { users, type User } from '../database/schema/users';
import { useDatabaseMutation, type DatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useUser(): User {
  return useDatabaseQuery({ queryKey: ['user'], tables: [users], read: getUser });
}

export function useUpdateUser(): DatabaseMutation<Partial<User>> {
  return useDatabaseMutation({ operation: 'updateUser', tables: [users], write: updateUser });
}
