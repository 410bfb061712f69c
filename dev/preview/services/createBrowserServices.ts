import { createBrowserAccountServices } from './createBrowserAccountServices';
import { createBrowserBackupServices } from './createBrowserBackupServices';
import { createBrowserMapServices } from './createBrowserMapServices';
import { createBrowserMediaServices } from './createBrowserMediaServices';
import { createBrowserTodoServices } from './createBrowserTodoServices';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import type { FakeServicesOptions } from '../../fakes/createFakeCoreServices';
import { createPickedDocument } from '../../fakes/fakeDocumentPicker';
import { logHandoff } from '../panel/handoffLog';
import { chooseBrowserFile, createObjectUrlResolver, downloadFile } from './browserFiles';

/** Returns the fakes, connected to the browser where it has an equivalent of the phone's feature. */
export function createBrowserServices(options: FakeServicesOptions): FakeServices {
  const services = createFakeServices(options);
  const { crashReporter, documentPicker, files, links, share } = services;

  files.getUri = createObjectUrlResolver(files);
  share.shareFile = async path => downloadFile(files, path);
  crashReporter.reportError = (error, operation) => console.error(operation, error);
  documentPicker.pickDocument = async () => {
    const file = await chooseBrowserFile();
    return file && createPickedDocument(files, file.name, new Uint8Array(await file.arrayBuffer()));
  };
  links.openUrl = async url => {
    links.openedUrls.push(url);
    logHandoff(url);
  };
  links.openAppSettings = () => links.openUrl('app-settings:');

  return Object.assign(
    services,
    ...[
      createBrowserAccountServices(services),
      createBrowserBackupServices(services),
      createBrowserMapServices(services),
      createBrowserMediaServices(services),
      createBrowserTodoServices(services),
    ],
  );
}
