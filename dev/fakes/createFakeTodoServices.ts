import type { FakeCoreServices } from './createFakeCoreServices';
import { createFakeAlerts, type FakeAlerts } from './fakeAlerts';
import { createFakeContacts, type FakeContacts } from './fakeContacts';
import { createFakeMessaging, type FakeMessaging } from './fakeMessaging';

export interface FakeTodoServices {
  alerts: FakeAlerts;
  contacts: FakeContacts;
  messaging: FakeMessaging;
}

export function createFakeTodoServices(core: FakeCoreServices): FakeTodoServices {
  return {
    alerts: createFakeAlerts(core.device, core.clock, core.links),
    contacts: createFakeContacts(core.device),
    messaging: createFakeMessaging(),
  };
}
