import type { Files } from '../../../src/services/files';
import type { FakeFiles } from '../../fakes/fakeFiles';

/** Returns a `getUri` that serves the in-memory `files` as object URLs. */
export function createObjectUrlResolver(files: FakeFiles): Files['getUri'] {
  const urlsByPath = new Map<string, string>();
  files.subscribe(path => urlsByPath.delete(path));

  return path => {
    const bytes = files.entries.get(path)?.bytes ?? new Uint8Array();
    const type = path.endsWith('.jpg') ? 'image/jpeg' : '';
    const url =
      urlsByPath.get(path) ?? URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    urlsByPath.set(path, url);
    return url;
  };
}

export function downloadFile(files: Files, path: string): void {
  const link = document.createElement('a');
  link.href = files.getUri(path);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** Opens the browser's file chooser. Resolves with null when it is cancelled. */
export function chooseBrowserFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}
