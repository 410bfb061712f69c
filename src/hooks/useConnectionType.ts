import { useSyncExternalStore } from 'react';
import type { ConnectionType } from '../services/connectivity';
import { useServices } from '../services/ServicesContext';

export function useConnectionType(): ConnectionType {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getConnectionType);
}
