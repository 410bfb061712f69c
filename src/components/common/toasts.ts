import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

export interface ToastOptions {
  type: 'success' | 'info' | 'warning' | 'error';
  message: string;
  /** Such as Undo or Retry. Pressing it hides the toast. */
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  const hasLongDuration = options.action || options.type === 'warning' || options.type === 'error';
  Toast.show({
    type: 'card',
    props: options,
    visibilityTime: hasLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ type: 'success', message, action: { label: 'Undo', onPress: onUndo } });
}
