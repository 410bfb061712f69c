import type { Alerts } from './alerts';
import type { Contacts } from './contacts';
import type { Messaging } from './messaging';

export interface TodoServices {
  alerts: Alerts;
  contacts: Contacts;
  messaging: Messaging;
}
