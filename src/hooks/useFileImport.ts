import { useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { pickTextFile } from '../utils/textFiles';
import { UserFacingError } from '../utils/UserFacingError';

export type FileImportState<Content> =
  | { status: 'idle' }
  /** `fraction` is from 0 to 1, or null while the duration is unknown. */
  | { status: 'reading'; fraction: number | null }
  | { status: 'failed'; message: string }
  | { status: 'ready'; fileName: string; content: Content };

interface FileImportOptions<Content> {
  /** Names the action in crash reports. */
  operation: string;
  maxMegabytes: number;
  /** Tells the hiker how to save the file when it is not UTF-8. */
  encodingMessage: string;
  /** Throws a `UserFacingError` to refuse the file. */
  parse(text: string, onProgress: (fraction: number) => void): Content | Promise<Content>;
}

interface FileImport<Content> {
  state: FileImportState<Content>;
  /** Cancelling the picker restores the previous state. */
  pickFile(): Promise<void>;
}

/** Lets the hiker pick a text file, and holds its parsed content for a preview. */
export function useFileImport<Content>({
  operation,
  parse,
  ...pickOptions
}: FileImportOptions<Content>): FileImport<Content> {
  const services = useServices();
  const [state, setState] = useState<FileImportState<Content>>({ status: 'idle' });

  async function readPickedFile(): Promise<FileImportState<Content> | null> {
    try {
      const file = await pickTextFile(services, pickOptions);
      if (!file) {
        return null;
      }
      const content = await parse(file.text, fraction => setState({ status: 'reading', fraction }));
      return { status: 'ready', fileName: file.name, content };
    } catch (error) {
      if (error instanceof UserFacingError) {
        return { status: 'failed', message: error.message };
      }
      services.crashReporter.reportError(error, operation);
      return { status: 'failed', message: 'Save a copy of the file on this phone and try again.' };
    }
  }

  async function pickFile(): Promise<void> {
    setState({ status: 'reading', fraction: null });
    setState((await readPickedFile()) ?? state);
  }

  return { state, pickFile };
}
