import { isAxiosError } from 'axios';
import { getRetryAfterSeconds } from '../../../api/auth';
import { getErrorCode, getErrorStatus, isTimeoutError } from '../../../api/httpClient';

export type SignInFailureReason =
  | 'wrongCode'
  | 'expiredCode'
  | 'rateLimited'
  | 'mailUnavailable'
  | 'timeout'
  | 'unreachable'
  | 'unexpected';

export interface SignInFailure {
  reason: SignInFailureReason;
  retryAfterSeconds?: number;
}

function getFailureReason(error: unknown): SignInFailureReason {
  if (isAxiosError(error) && getErrorStatus(error) === null) {
    return isTimeoutError(error) ? 'timeout' : 'unreachable';
  }
  switch (getErrorCode(error)) {
    case 'wrong_code':
      return 'wrongCode';
    case 'expired_code':
      return 'expiredCode';
    case 'rate_limited':
      return 'rateLimited';
    case 'mail_unavailable':
      return 'mailUnavailable';
    default:
      return 'unexpected';
  }
}

export function convertToSignInFailure(error: unknown): SignInFailure {
  return { reason: getFailureReason(error), retryAfterSeconds: getRetryAfterSeconds(error) };
}
