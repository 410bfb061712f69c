import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './accounts/accountRoutes';
import { registerAuthRoutes } from './auth/authRoutes';
import { scheduleCleanup } from './cleanup';
import type { Dependencies } from './dependencies';
import { ApiError } from './http/ApiError';
import { buildLoggerOptions, type LogOptions } from './http/logging';
import { sendError } from './http/sendError';
import { MINUTE_MS } from './durations';
import { registerMediaRoutes } from './media/mediaRoutes';
import { registerPlaceRoutes } from './places/placeRoutes';
import { registerTileRoutes } from './tiles/tileRoutes';

// A restore downloads thousands of objects, and a map reads many tile ranges.
const MAX_REQUESTS_PER_MINUTE = 6000;
// Enough for the largest upload at 25 kB/s.
const REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;
const IDLE_SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_JSON_BODY_BYTES = 4096;

export interface AppOptions {
  log: LogOptions;
  tilesDirectory?: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
}

/** Builds the HTTP API without listening. The caller closes `dependencies.database`. */
export async function buildApp(
  dependencies: Dependencies,
  options: AppOptions,
): Promise<FastifyInstance> {
  const app = fastify({
    logger: buildLoggerOptions(options.log),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    // Fastify's own replies to a malformed URL and during shutdown have another error format.
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  // Node closes only the connections that are idle when the shutdown starts. A connection whose
  // request finishes later would delay the exit until its keep-alive timeout.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'no route matches the method and path');
  });

  await app.register(rateLimit, {
    max: MAX_REQUESTS_PER_MINUTE,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { max }) =>
      new ApiError('rate_limited', `a client may send ${max} requests per minute`),
  });

  app.get('/health', async () => {
    await dependencies.database.checkConnection();
    return { status: 'ok' };
  });
  await app.register(registerAuthRoutes, dependencies);
  await app.register(registerAccountRoutes, dependencies);
  await app.register(registerMediaRoutes, dependencies);
  await app.register(registerPlaceRoutes, dependencies);
  await app.register(registerTileRoutes, { tilesDirectory: options.tilesDirectory });
  scheduleCleanup(app, dependencies);
  return app;
}
