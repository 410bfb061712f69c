import type { DocumentPicker, PickedDocument } from '../../src/services/documentPicker';
import type { FakeFiles } from './fakeFiles';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets what the next pick returns. Without it, the pick is cancelled. */
  enqueueDocument(name: string, content: string | Uint8Array): void;
}

export function createPickedDocument(
  files: FakeFiles,
  name: string,
  bytes: Uint8Array,
): PickedDocument {
  return {
    name,
    sizeBytes: bytes.length,
    async copyToCache() {
      const path = files.getCachePath(`picked/${crypto.randomUUID()}`);
      files.writeBytes(path, bytes);
      return path;
    },
  };
}

export function createFakeDocumentPicker(files: FakeFiles): FakeDocumentPicker {
  const queue: PickedDocument[] = [];
  return {
    pickDocument: async () => queue.shift() ?? null,
    enqueueDocument(name, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      queue.push(createPickedDocument(files, name, bytes));
    },
  };
}
