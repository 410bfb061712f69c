interface PendingRequests<Response> {
  /** Calls `send` with a new request id. Waits for the response indefinitely, or for `timeoutMs`. */
  sendRequest(send: (requestId: number) => void, timeoutMs?: number): Promise<Response>;
  /** Ignores a `requestId` that is not pending. */
  resolveRequest(requestId: number, response: Response): void;
}

/** Pairs the responses that cross the message bridge with their requests. */
export function createPendingRequests<Response>(): PendingRequests<Response> {
  const resolvers = new Map<number, (response: Response) => void>();
  let lastRequestId = 0;

  return {
    sendRequest(send, timeoutMs) {
      lastRequestId += 1;
      const requestId = lastRequestId;
      let timeoutId: ReturnType<typeof setTimeout>;
      return new Promise<Response>((resolve, reject) => {
        if (timeoutMs !== undefined) {
          timeoutId = setTimeout(
            () => reject(new Error(`request ${requestId} timed out after ${timeoutMs} ms`)),
            timeoutMs,
          );
        }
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
