import type { CrashReporter } from '../../src/services/crashReporter';
import type { CredentialStore } from '../../src/services/credentialStore';
import type { Files } from '../../src/services/files';
import type { Links } from '../../src/services/links';
import type { Share } from '../../src/services/share';

// Stand-ins that only record what the app hands them.

export interface FakeShare extends Share {
  sharedFiles: { name: string; mimeType: string; bytes: Uint8Array }[];
}

export function createFakeShare(files: Files): FakeShare {
  const sharedFiles: FakeShare['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(cachePath, mimeType) {
      if (!cachePath.startsWith(files.getCachePath(''))) {
        throw new Error(`cachePath must be in the cache directory, received ${cachePath}`);
      }
      const name = cachePath.slice(cachePath.lastIndexOf('/') + 1);
      sharedFiles.push({ name, mimeType, bytes: await files.readBytes(cachePath) });
    },
  };
}

export interface FakeLinks extends Links {
  /** Opening the app's settings is recorded as `app-settings:`. */
  openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  async function openUrl(url: string): Promise<void> {
    openedUrls.push(url);
  }
  return { openedUrls, openUrl, openAppSettings: () => openUrl('app-settings:') };
}

export interface FakeCrashReporter extends CrashReporter {
  reports: { error: unknown; operation: string }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: FakeCrashReporter['reports'] = [];
  return { reports, reportError: (error, operation) => reports.push({ error, operation }) };
}

export function createFakeCredentialStore(): CredentialStore {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}
