import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Dialog } from './Dialog';
import { DialogsContext, type DialogOptions, type Dialogs } from './dialogs';

interface QueuedDialog {
  options: DialogOptions;
  resolve(value: string | null): void;
}

function createDialogs(enqueueDialog: (dialog: QueuedDialog) => void): Dialogs {
  function showDialog<Value extends string>(options: DialogOptions<Value>): Promise<Value | null> {
    Keyboard.dismiss();
    return new Promise(resolve =>
      enqueueDialog({ options, resolve: (value: Value | null) => resolve(value) }),
    );
  }

  return {
    showDialog,
    async confirm({ confirmLabel, cancelLabel = 'Cancel', ...options }) {
      // The safe choice is the filled button.
      const isDestructive = options.type === 'danger';
      const value = await showDialog({
        ...options,
        buttons: [
          { value: 'cancel', label: cancelLabel, variant: isDestructive ? 'primary' : 'secondary' },
          { value: 'confirm', label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
        ],
      });
      return value === 'confirm';
    },
    async showNotice(options) {
      await showDialog({ ...options, buttons: [{ value: 'ok', label: 'OK', variant: 'primary' }] });
    },
  };
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [[currentDialog], setQueue] = useState<QueuedDialog[]>([]);
  const [dialogs] = useState(() => createDialogs(dialog => setQueue(queue => [...queue, dialog])));

  function handleClose(value: string | null): void {
    setQueue(queue => queue.filter(dialog => dialog !== currentDialog));
    currentDialog?.resolve(value);
  }

  return (
    <DialogsContext value={dialogs}>
      {children}
      {currentDialog && <Dialog {...currentDialog.options} onClose={handleClose} />}
    </DialogsContext>
  );
}
