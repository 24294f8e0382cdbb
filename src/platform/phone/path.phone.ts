/** Throws unless `fileName` is a single path segment, so that the result stays in `directory`. */
export function joinPath(directory: string, fileName: string): string {
  if (fileName.includes('/') || ['', '.', '..'].includes(fileName)) {
    throw new Error(`fileName must be a single path segment, but is "${fileName}"`);
  }
  return `${directory}/${fileName}`;
}

export function convertPathToUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** blob-util does not percent-decode `file://` URIs, so it is given paths only. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
