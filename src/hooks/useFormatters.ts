import { createRequiredContext } from '../utils/createRequiredContext';
import type { Formatters } from '../utils/formatters';

export const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');
