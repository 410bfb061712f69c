import { useCallback } from 'react';
import { showToast } from '../components/common/toasts';
import { useServices } from '../services/ServicesContext';
import { UserFacingError } from '../utils/UserFacingError';

interface ErrorToastOptions {
  /** Names the action in crash reports. */
  operation: string;
  /** Shown for an unexpected error. */
  message: string;
  retry?(): void;
}

/** Returns a function that shows a `UserFacingError` as it is, and reports any other error. */
export function useErrorToast(): (error: unknown, options: ErrorToastOptions) => void {
  const { crashReporter } = useServices();

  return useCallback(
    (error, { operation, message, retry }) => {
      if (error instanceof UserFacingError) {
        showToast({ type: 'error', message: error.message });
        return;
      }
      crashReporter.reportError(error, operation);
      showToast({ type: 'error', message, action: retry && { label: 'Retry', onPress: retry } });
    },
    [crashReporter],
  );
}
