import type { CoreServices } from '../services';
import type { TodoServices } from '../todoServices';
import { createAlerts } from './alerts';
import { createContacts } from './contacts';
import { messaging } from './messaging';

export function createTodoServices(core: CoreServices): TodoServices {
  return { alerts: createAlerts(core.crashReporter), contacts: createContacts(), messaging };
}
