import type { AxiosRequestConfig } from 'axios';
import { createHash } from 'node:crypto';
import { NOW } from '../../fixtures/records';
import type { TestServices } from '../createTestServices';

export const ACCOUNT_ID = 'account';

type Reply = [status: number, body?: unknown];

type RequestInterceptor = (request: AxiosRequestConfig) => Reply | void | Promise<Reply | void>;

export function buildErrorReply(status: number, code: string): Reply {
  return [status, { error: { code } }];
}

export function getSha256(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

function listObjects(objects: Map<string, Uint8Array>): Reply {
  const updatedAt = new Date(NOW).toISOString();
  const listing = [...objects].map(([key, bytes]) => ({
    key,
    sizeBytes: bytes.length,
    etag: getSha256(bytes),
    updatedAt,
  }));
  return [200, { objects: listing, quotaBytes: 10 * 1024 ** 3 }];
}

function putObject(
  objects: Map<string, Uint8Array>,
  key: string,
  request: AxiosRequestConfig,
): Reply {
  const { 'If-Match': ifMatch, 'If-None-Match': ifNoneMatch } = request.headers;
  const storedEtag = objects.has(key) ? `"${getSha256(objects.get(key))}"` : null;
  if ((ifMatch && ifMatch !== storedEtag) || (ifNoneMatch && storedEtag)) {
    return buildErrorReply(412, 'precondition_failed');
  }
  objects.set(key, new Uint8Array(request.data));
  return [200, { etag: getSha256(objects.get(key)) }];
}

/** The `/media` routes in memory. A token is its account's id. `e2e/` runs on the real server. */
export function createMediaServer() {
  const objectsByAccountId: Record<string, Map<string, Uint8Array>> = {};

  function getObjects(accountId = ACCOUNT_ID) {
    return (objectsByAccountId[accountId] ??= new Map());
  }

  function handleRequest(request: AxiosRequestConfig): Reply {
    const objects = getObjects(request.headers.Authorization.replace('Bearer ', ''));
    const key = request.url.slice('/media/'.length);
    if (key === '') {
      return listObjects(objects);
    }
    if (request.method === 'put') {
      return putObject(objects, key, request);
    }
    if (request.method === 'delete') {
      objects.delete(key);
      return [204];
    }
    return objects.has(key) ? [200, objects.get(key).buffer] : buildErrorReply(404, 'not_found');
  }

  const server = {
    getObjects,
    /** Runs before each request. A reply that it returns replaces the server's. */
    interceptRequest: (() => {}) as RequestInterceptor,
    /** Calls `handleUpload` during the next upload of the entry `name`. */
    interceptUpload(name: string, handleUpload: RequestInterceptor) {
      server.interceptRequest = request => {
        if (request.method === 'put' && request.url.endsWith(name)) {
          server.interceptRequest = () => {};
          return handleUpload(request);
        }
      };
    },
    connectPhone({ backend }: TestServices) {
      backend
        .onAny(/^\/media/)
        .reply(async request => (await server.interceptRequest(request)) || handleRequest(request));
    },
  };
  return server;
}

export type MediaServer = ReturnType<typeof createMediaServer>;
