const RESERVED_CHARACTERS = /[\u0000-\u001f"#%*/:<>?\\|]/g;

// File systems allow 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name for `title` that is valid on every file system and inside a `file://` URL. */
export function buildFileName(title: string, extension: string): string {
  const words = title.replace(RESERVED_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const baseName = Array.from(words)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .replace(/^[ .]+|[ .]+$/g, '');
  return `${baseName || 'Ridgenote'}.${extension}`;
}
