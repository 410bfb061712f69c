import { Agent, request, type IncomingMessage } from 'node:http';
import type { TestClient } from './testServer';

/**
 * Starts a chunked `PUT` on a new socket, which stays open after the response as a reverse proxy's
 * does. The caller writes and ends `body`.
 */
export function openUpload(url: string, { authorization }: TestClient) {
  const agent = new Agent({ keepAlive: true });
  const body = request(url, { method: 'PUT', headers: { authorization }, agent });
  const response = new Promise<IncomingMessage | undefined>(resolve => {
    body.on('response', message => resolve(message.resume()));
    body.on('error', () => resolve(undefined));
  });
  return { body, response };
}
