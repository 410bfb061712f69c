import { databaseConfigSchema, readConfig, resolveUserPath } from '../config';
import { runWithDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrateDatabase';
import { importGazetteer } from '../gazetteer/importGazetteer';
import { runCommand } from './runCommand';

function printProgress(importedCount: number): void {
  console.error(`Read ${importedCount} places`);
}

runCommand(async () => {
  const [userPath, ...extraArguments] = process.argv.slice(2);
  if (!userPath || extraArguments.length > 0) {
    throw new Error('usage: npm run places:import -w server -- FILE');
  }
  const { DATABASE_URL } = readConfig(databaseConfigSchema);
  await migrateDatabase(DATABASE_URL);
  const { importedCount, skippedCount } = await runWithDatabase(DATABASE_URL, database =>
    importGazetteer(database, resolveUserPath(userPath), printProgress),
  );
  console.log(
    `Places imported: ${importedCount}. Rows skipped for lack of usable coordinates: ${skippedCount}.`,
  );
});
