import type { IsoDate } from '../utils/dates';

/** The picker is open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** An `IsoDate` or an `IsoTime`, according to `mode`. */
  value: string;
  minimumDate?: IsoDate;
  onConfirm(value: string): void;
  onCancel(): void;
}
