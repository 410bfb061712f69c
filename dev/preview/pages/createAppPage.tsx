import type { ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { App } from '../../../App';
import { Panel } from '../panel/Panel';
import { createPreviewControls } from '../previewControls';
import { createPersistentServices } from '../services/createPersistentServices';

/** Returns the app on stand-ins whose data survives a reload, beside the control panel. */
export async function createAppPage(): Promise<ReactNode> {
  const { services, storage } = await createPersistentServices();
  const launchCountStore = createStore(() => 0);
  const controls = createPreviewControls(services, storage, () =>
    launchCountStore.setState(launchCount => launchCount + 1),
  );
  window.preview = controls;

  function RestartableApp(): ReactNode {
    return <App key={useStore(launchCountStore)} services={services} />;
  }

  return (
    <>
      <main className="phone">
        <RestartableApp />
      </main>
      <Panel controls={controls} />
    </>
  );
}
