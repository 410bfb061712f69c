import { useRef } from 'react';
import { showToast } from '../../../../../components/common/toasts';
import { useBackHandler } from '../../../../../hooks/useBackHandler';
import { useServices } from '../../../../../services/ServicesContext';

const REPEAT_TIMEOUT_MS = 2000;

/** Calls `onBack` on the second Back in a row: Android reads a stroke from the edge as the first. */
export function useDoubleBack(onBack: () => void): void {
  const { clock } = useServices();
  const lastBackAtRef = useRef(0);

  useBackHandler(() => {
    if (clock.getNow() - lastBackAtRef.current < REPEAT_TIMEOUT_MS) {
      onBack();
      return;
    }
    lastBackAtRef.current = clock.getNow();
    showToast({ type: 'info', message: 'Go back again to close this page' });
  });
}
