const STATUS_BY_CODE = {
  invalid_request: 400,
  wrong_code: 400,
  expired_code: 400,
  unauthorized: 401,
  plus_required: 403,
  not_found: 404,
  trial_unavailable: 409,
  precondition_failed: 412,
  object_too_large: 413,
  quota_exceeded: 413,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
};

/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
    this.statusCode = STATUS_BY_CODE[code];
  }
}
