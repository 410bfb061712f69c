import { createFakeMessaging, type FakeMessaging } from '../../fakes/fakeMessaging';
import { logHandoff } from '../panel/handoffLog';

export function createBrowserMessaging(): FakeMessaging {
  return createFakeMessaging(({ phoneNumbers, body }) =>
    logHandoff(`Message to ${phoneNumbers.join(', ')}. ${body}`),
  );
}
