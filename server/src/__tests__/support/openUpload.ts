import { request, type IncomingMessage } from 'node:http';
import type { TestClient } from './testServer';

/** Starts a chunked `PUT` on a real socket. The caller writes and ends `body`. */
export function openUpload(url: string, { authorization }: TestClient) {
  const body = request(url, { method: 'PUT', headers: { authorization } });
  const response = new Promise<IncomingMessage | undefined>(resolve => {
    body.on('response', message => resolve(message.resume()));
    body.on('error', () => resolve(undefined));
  });
  return { body, response };
}
