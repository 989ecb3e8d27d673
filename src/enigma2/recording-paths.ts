/** One key for a recording's stream, download and position, however the receiver spells its path. */
export function getRecordingKey(receiverId: string, filePath: string): string {
  return `${receiverId}:${normalizeFilePath(filePath)}`;
}

/** For comparison only. `/hdd` is a link to `/media/hdd`. */
export function normalizeFilePath(filePath: string): string {
  return restoreColons(filePath).replace(/^\/hdd\//, '/media/hdd/');
}

/** OpenWebif lists a `:` in a file name as `%3a`. */
export function restoreColons(filePath: string): string {
  return filePath.replace(/%3a/g, ':');
}

export function appendTrailingSlash(directory: string): string {
  return directory.endsWith('/') ? directory : `${directory}/`;
}

/** `path` is a file or a directory. The result has a trailing slash. */
export function getParentDirectory(path: string): string {
  return path.replace(/[^/]+\/?$/, '');
}

export function getBaseName(path: string): string {
  return path.split('/').filter(Boolean).pop() ?? path;
}

export function removeExtension(path: string): string {
  return path.replace(/\.\w+$/, '');
}
