import { createRequiredContext } from '../utils/createRequiredContext';
import type { Database } from './database';

export const [DatabaseContext, useDatabase] = createRequiredContext<Database>('DatabaseContext');
