import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { useDatabase } from '../../../../../database/DatabaseContext';
import { canvasElements } from '../../../../../database/schema/canvasElements';
import { canvases } from '../../../../../database/schema/canvases';
import { refreshQueries } from '../../../../../hooks/queryClient';
import { useServices } from '../../../../../services/ServicesContext';
import { writeEdits } from '../../canvasContent';
import type { Editor } from '../state/editor';

/**
 * Returns a function that writes edits at once. Queries are refreshed only when the editor is left
 * or the app goes to the background, so a stroke does not render the screens underneath.
 */
export function useSaveEdits(canvasId: string): Editor['saveEdits'] {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { clock, crashReporter, lifecycle } = useServices();
  const hasStaleQueriesRef = useRef(false);

  const refreshStaleQueries = useCallback(() => {
    if (hasStaleQueriesRef.current) {
      hasStaleQueriesRef.current = false;
      refreshQueries(queryClient, [canvases, canvasElements]);
    }
  }, [queryClient]);
  useFocusEffect(useCallback(() => refreshStaleQueries, [refreshStaleQueries]));
  useEffect(
    () => lifecycle.addBackgroundListener(refreshStaleQueries),
    [lifecycle, refreshStaleQueries],
  );

  return useCallback(
    edits => {
      try {
        writeEdits(database, canvasId, edits, clock.getNow());
        hasStaleQueriesRef.current = true;
        return true;
      } catch (error) {
        crashReporter.reportError(error, 'saveCanvasEdits');
        return false;
      }
    },
    [canvasId, clock, crashReporter, database],
  );
}
