import { useState, type ReactNode } from 'react';
import { updateCanvas } from '../../../database/repositories/canvases';
import { canvases, type Canvas } from '../../../database/schema/canvases';
import { useServices } from '../../../services/ServicesContext';
import type { DateRange } from '../../../utils/dates';
import { useLimitedMutation } from '../../subscription/hooks/useLimitedMutation';
import { PageDetailsSheet } from '../components/PageDetailsSheet';
import { assertCanvasEditable } from '../utils/canvasLimits';
import type { PageDetails } from '../utils/pageDetailsForm';

interface PageDetailsEditor {
  editDetails(canvas: Canvas): void;
  /** Render this; it is null while the sheet is closed. */
  detailsSheet: ReactNode;
}

/** Edits the title and the day of a canvas. */
export function usePageDetails(tripDates: DateRange): PageDetailsEditor {
  const { clock } = useServices();
  const [editedCanvas, setEditedCanvas] = useState<Canvas | null>(null);
  const saveDetails = useLimitedMutation({
    operation: 'savePageDetails',
    tables: [canvases],
    write(transaction, { canvas, details }: { canvas: Canvas; details: PageDetails }, guard) {
      assertCanvasEditable(transaction, guard, canvas);
      updateCanvas(transaction, canvas.id, { ...details, updatedAt: clock.getNow() });
    },
  });

  function closeSheet(): void {
    setEditedCanvas(null);
  }

  return {
    editDetails: setEditedCanvas,
    detailsSheet: editedCanvas && (
      <PageDetailsSheet
        details={editedCanvas}
        tripDates={tripDates}
        onSave={details => saveDetails({ canvas: editedCanvas, details }, closeSheet)}
        onClose={closeSheet}
      />
    ),
  };
}
