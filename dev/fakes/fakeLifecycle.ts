import type { Lifecycle } from '../../src/services/lifecycle';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakeLifecycle extends Lifecycle {
  enterForeground(): void;
  enterBackground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foreground = createEmitter();
  const background = createEmitter();
  return {
    addForegroundListener: foreground.subscribe,
    addBackgroundListener: background.subscribe,
    enterForeground: () => foreground.emit(),
    enterBackground: () => background.emit(),
  };
}
