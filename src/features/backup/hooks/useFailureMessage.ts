import { isCancel } from 'axios';
import { useEffect } from 'react';
import { useServices } from '../../../services/ServicesContext';
import { UserFacingError } from '../../../utils/UserFacingError';

/**
 * Returns the text that a screen shows for `error`, or null for none or a cancellation. An
 * unexpected error is reported under `operation` and described by `fallbackMessage`.
 */
export function useFailureMessage(
  error: Error | null,
  operation: string,
  fallbackMessage: string,
): string | null {
  const { crashReporter } = useServices();
  const isUserFacingError = error instanceof UserFacingError;
  const isUnexpected = error !== null && !isUserFacingError && !isCancel(error);

  useEffect(() => {
    if (isUnexpected) {
      crashReporter.reportError(error, operation);
    }
  }, [crashReporter, error, isUnexpected, operation]);

  if (isUserFacingError) {
    return error.message;
  }
  return isUnexpected ? fallbackMessage : null;
}
