import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { useServices } from '../services/ServicesContext';

interface DateTimePickerControls {
  openPicker(): void;
  /** Render this; it is null while the picker is closed. */
  picker: ReactNode;
}

export function useDateTimePicker({
  onConfirm,
  ...pickerProps
}: Omit<DateTimePickerProps, 'onCancel'>): DateTimePickerControls {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(value: string): void {
    setIsOpen(false);
    onConfirm(value);
  }

  const picker = isOpen ? (
    <DateTimePicker {...pickerProps} onConfirm={handleConfirm} onCancel={() => setIsOpen(false)} />
  ) : null;
  return { openPicker, picker };
}
