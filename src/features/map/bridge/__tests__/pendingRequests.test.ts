import { createPendingRequests } from '../pendingRequests';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pairs responses that arrive out of order with their requests', async () => {
  const requests = createPendingRequests<string>();
  const requestIds: number[] = [];
  const responses = [1, 2].map(() => requests.sendRequest(requestId => requestIds.push(requestId)));

  requests.resolveRequest(requestIds[1], 'second');
  requests.resolveRequest(requestIds[0], 'first');

  expect(await Promise.all(responses)).toEqual(['first', 'second']);
});

test('rejects a request that gets no response within its timeout', async () => {
  const response = createPendingRequests().sendRequest(() => {}, 1000);

  jest.runAllTimers();

  await expect(response).rejects.toThrow('timed out');
});
