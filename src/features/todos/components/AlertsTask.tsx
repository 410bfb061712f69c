import { useAlertNavigation } from '../hooks/useAlertNavigation';
import { useAlertReconciler } from '../hooks/useAlertReconciler';

export function AlertsTask(): null {
  useAlertReconciler();
  useAlertNavigation();
  return null;
}
