import type { FastifyLoggerOptions } from 'fastify';

export type LogOptions = Pick<FastifyLoggerOptions, 'level' | 'stream'>;

/**
 * Logs only listed fields. The default serializers would log the client's address, the URL with
 * its search text or media key, and error properties in which PostgreSQL quotes row values.
 */
export function buildLoggerOptions(options: LogOptions): FastifyLoggerOptions {
  return {
    ...options,
    serializers: {
      req: request => ({ method: request.method, route: request.routeOptions.url }),
      err: error => ({
        type: error.name,
        code: error.code,
        message: error.message,
        stack: error.stack ?? '',
      }),
    },
  };
}
