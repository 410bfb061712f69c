import type { z } from 'zod';
import { readConfig, serverConfigSchema } from '../../server/src/config';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

const devConfigSchema = serverConfigSchema
  .pick({ HOST: true, TILES_DIRECTORY: true })
  .extend({ DATABASE_URL: serverConfigSchema.shape.DATABASE_URL.default(DEFAULT_DATABASE_URL) });

export function readDevConfig(): z.infer<typeof devConfigSchema> {
  return readConfig(devConfigSchema);
}
