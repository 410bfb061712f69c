import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { createEmitter } from '../../utils/createEmitter';
import type { ConnectionType, Connectivity } from '../connectivity';

function convertToConnectionType(state: NetInfoState): ConnectionType {
  if (state.isConnected === false) {
    return 'offline';
  }
  return state.details?.isConnectionExpensive === false ? 'wifi' : 'cellular';
}

export function createConnectivity(): Connectivity {
  const changes = createEmitter();
  // Until the first event, assume a connection but not a free one.
  let connectionType: ConnectionType = 'cellular';

  // The default reachability test polls a third-party host.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(state => {
    const nextType = convertToConnectionType(state);
    if (nextType !== connectionType) {
      connectionType = nextType;
      changes.emit();
    }
  });

  return { getConnectionType: () => connectionType, subscribe: changes.subscribe };
}
