import { useMemo } from 'react';
import { useDatabase } from '../../../database/DatabaseContext';
import { useServices } from '../../../services/ServicesContext';
import type { BackupContext } from '../utils/backupContext';

export function useBackupContext(): BackupContext {
  const services = useServices();
  const database = useDatabase();
  return useMemo(() => ({ ...services, database }), [services, database]);
}
