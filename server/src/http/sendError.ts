import type { FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseUnavailableError } from '../database/database';
import { MailUnavailableError } from '../mail/mailer';
import { ApiError } from './ApiError';

/** Fastify and its plugins describe a refused request with these properties. */
interface HttpError extends Error {
  statusCode?: number;
  headers?: Record<string, string>;
}

function convertToApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof DatabaseUnavailableError) {
    return new ApiError('database_unavailable', 'the database is unavailable');
  }
  if (error instanceof MailUnavailableError) {
    return new ApiError('mail_unavailable', 'the mail server did not accept the message');
  }
  if (error.statusCode === 412) {
    return new ApiError('precondition_failed', error.message);
  }
  if (error.statusCode === 416) {
    return new ApiError('range_not_satisfiable', error.message, error.headers);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_request', error.message);
  }
  return new ApiError('internal_error', 'the request failed; the server log has the cause');
}

/** Sends any error in the API's one error format. */
export function sendError(error: HttpError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, headers, code, message } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  reply.code(statusCode).headers(headers).send({ error: { code, message } });
}
