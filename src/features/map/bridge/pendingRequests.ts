/** Longer than the HTTP timeout, because a response may wait for a tile request. */
const RESPONSE_TIMEOUT_MS = 30_000;

interface PendingRequests<Response> {
  /** Calls `send` with a new request id. Rejects when no response arrives in time. */
  sendRequest(send: (requestId: number) => void): Promise<Response>;
  /** Ignores a `requestId` that is not pending. */
  resolveRequest(requestId: number, response: Response): void;
}

/** Pairs the responses that cross the message bridge with their requests. */
export function createPendingRequests<Response>(): PendingRequests<Response> {
  const resolvers = new Map<number, (response: Response) => void>();
  let lastRequestId = 0;

  return {
    sendRequest(send) {
      lastRequestId += 1;
      const requestId = lastRequestId;
      let timeoutId: ReturnType<typeof setTimeout>;
      return new Promise<Response>((resolve, reject) => {
        timeoutId = setTimeout(
          () => reject(new Error(`request ${requestId} timed out after ${RESPONSE_TIMEOUT_MS} ms`)),
          RESPONSE_TIMEOUT_MS,
        );
        resolvers.set(requestId, resolve);
        send(requestId);
      }).finally(() => {
        clearTimeout(timeoutId);
        resolvers.delete(requestId);
      });
    },
    resolveRequest(requestId, response) {
      resolvers.get(requestId)?.(response);
    },
  };
}
