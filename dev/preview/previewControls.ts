import { updatePreferences } from '../../src/database/repositories/preferences';
import type { FakeServices } from '../fakes/createFakeServices';
import { insertSampleTrip } from '../fixtures/sampleTrip/insertSampleTrip';
import { applySeed, type Seed } from '../fixtures/seed';
import type { BrowserStorage } from './services/browserStorage';

/** What the panel does. End-to-end tests and benchmarks reach it as `window.preview`. */
export interface PreviewControls {
  services: FakeServices;
  /** Moves the clock and brings the app to the foreground, as when a hiker opens it later. */
  setTime(timestamp: number): void;
  /** Mounts the app again on the same data, without loading the page. */
  restartApp(): void;
  loadSeed(seed: Seed): Promise<void>;
  /** The sample exceeds the free limits, so this also grants Basic to a free user. */
  loadSampleTrip(): Promise<void>;
  /** Resolves once every change so far would survive a reload. */
  flushStorage(): Promise<void>;
  /** Erases the stored data; the app goes on with what it holds in memory. */
  disableStorage(): Promise<void>;
  /** Erases all data and reloads the page. */
  resetApp(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(
  services: FakeServices,
  storage: BrowserStorage,
  restartApp: () => void,
): PreviewControls {
  return {
    services,
    restartApp,
    flushStorage: storage.flushWrites,
    disableStorage: storage.eraseAll,
    setTime(timestamp) {
      services.clock.setNow(timestamp);
      services.lifecycle.enterForeground();
    },
    async loadSeed(seed) {
      applySeed(services, seed);
      await storage.flushWrites();
      restartApp();
    },
    async loadSampleTrip() {
      if (services.device.getState().billingScenario === 'free') {
        applySeed(services, { entitlement: 'basic' });
      }
      updatePreferences(services.openDatabase(), { hasCompletedOnboarding: true });
      await insertSampleTrip(services);
      await storage.flushWrites();
      restartApp();
    },
    async resetApp() {
      await storage.eraseAll();
      location.reload();
    },
  };
}
