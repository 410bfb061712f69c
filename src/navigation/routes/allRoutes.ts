import { accountRoutes } from './accountRoutes';
import { backupRoutes } from './backupRoutes';
import { canvasRoutes } from './canvasRoutes';
import { gearRoutes } from './gearRoutes';
import { journalRoutes } from './journalRoutes';
import { mapRoutes } from './mapRoutes';
import { mediaRoutes } from './mediaRoutes';
import { routeRoutes } from './routeRoutes';
import { todoRoutes } from './todoRoutes';

export const allRoutes = [
  accountRoutes,
  backupRoutes,
  canvasRoutes,
  gearRoutes,
  journalRoutes,
  mapRoutes,
  mediaRoutes,
  routeRoutes,
  todoRoutes,
];
