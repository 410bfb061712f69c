import { sql } from 'drizzle-orm';
import { openDatabase } from '../openDatabase';

const mockStatement = { executeSync: () => ({ changes: 0 }), finalizeSync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({ execSync: () => {}, prepareSync: () => mockStatement }),
}));

test('returns the same connection each time', () => {
  expect(openDatabase()).toBe(openDatabase());
});

test('finalizes a statement after it has run', async () => {
  openDatabase().run(sql`SELECT 1`);

  await new Promise(queueMicrotask);

  expect(mockStatement.finalizeSync).toHaveBeenCalledTimes(1);
});
