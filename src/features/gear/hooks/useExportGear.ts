import type { GearItem } from '../../../database/schema/gearItems';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { useServices } from '../../../services/ServicesContext';
import { buildFileName } from '../../../utils/fileNames';
import { shareTextFile } from '../../../utils/textFiles';
import { formatGearCsv } from '../utils/formatGearCsv';

/** Returns a function that opens the share sheet with `items` as a CSV named after the trip. */
export function useExportGear(tripName: string, items: readonly GearItem[]): () => Promise<void> {
  const services = useServices();
  const showErrorToast = useErrorToast();

  return async function exportGear(): Promise<void> {
    try {
      const file = { name: buildFileName(`${tripName} gear`, 'csv'), text: formatGearCsv(items) };
      await shareTextFile(services, file, 'text/csv');
    } catch (error) {
      showErrorToast(error, {
        operation: 'exportGear',
        message: 'Couldn’t export your gear.',
        retry: exportGear,
      });
    }
  };
}
