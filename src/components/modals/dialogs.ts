import { createRequiredContext } from '../../utils/createRequiredContext';
import type { ButtonVariant } from '../ui/Button';

export interface DialogOptions<Value extends string = string> {
  type: 'info' | 'warning' | 'danger';
  title: string;
  message: string;
  buttons: readonly { value: Value; label: string; variant: ButtonVariant }[];
}

export interface ConfirmationOptions extends Omit<DialogOptions, 'buttons'> {
  confirmLabel: string;
  cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves with the pressed button's value, or null when dismissed. Dialogs queue. */
  showDialog<Value extends string>(options: DialogOptions<Value>): Promise<Value | null>;
  confirm(options: ConfirmationOptions): Promise<boolean>;
  /** Shows a dialog whose only button is OK. */
  showNotice(options: Omit<DialogOptions, 'buttons'>): Promise<void>;
}

export const DISCARD_CONFIRMATION: ConfirmationOptions = {
  type: 'danger',
  title: 'Discard changes?',
  message: 'What you entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export const [DialogsContext, useDialogs] = createRequiredContext<Dialogs>('DialogsContext');
