import { incrementLinedCanvasRevisions } from '../../../database/repositories/canvasLibrary';
import {
  getLinedSettings,
  updateLinedSettings,
} from '../../../database/repositories/linedSettings';
import { canvases } from '../../../database/schema/canvases';
import { linedSettings, type LinedSettings } from '../../../database/schema/linedSettings';
import type { DatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';

export function useLinedSettings(): LinedSettings {
  return useDatabaseQuery({
    queryKey: ['linedSettings'],
    tables: [linedSettings],
    read: getLinedSettings,
  });
}

export function useUpdateLinedSettings(): DatabaseMutation<Partial<LinedSettings>> {
  return useLimitedMutation({
    operation: 'updateLinedSettings',
    tables: [linedSettings, canvases],
    write(transaction, changes: Partial<LinedSettings>, guard) {
      guard.assertLimitLifted('linedPanels');
      updateLinedSettings(transaction, changes);
      incrementLinedCanvasRevisions(transaction);
    },
  });
}
