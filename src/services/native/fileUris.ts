export function convertToFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function convertToFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}
