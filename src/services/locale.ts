import type { FormatOptions } from '../utils/formatters';

export interface Locale {
  getFormatOptions(): FormatOptions;
}
