import { AppState } from 'react-native';
import type { Lifecycle } from '../lifecycle';

function addStateListener(isActive: boolean, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if ((state === 'active') === isActive) {
      listener();
    }
  });
  return () => subscription.remove();
}

export const lifecycle: Lifecycle = {
  addForegroundListener: listener => addStateListener(true, listener),
  addBackgroundListener: listener => addStateListener(false, listener),
};
