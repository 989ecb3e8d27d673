import { assertSuccessStatus } from '../http/response-status';
import { ReceiverError } from '../receiver-error';
import { getParentDirectory, normalizeFilePath, restoreColons } from '../recording-paths';
import type { FileInfo, HttpResource, RequestOptions } from '../types';
import type { WebInterface } from '../web-interface';
import { buildFileResource } from '../web-urls';
import type { RecordingOperations } from './recordings';

export interface FileOperations {
  /**
   * The file, followed by the `.001`, `.002` … parts of a split recording. Rejects with the kind
   * `fileMissing` when the receiver has no such file.
   */
  getFileParts(filePath: string, options?: RequestOptions): Promise<FileInfo[]>;
  /** `path` is a `FileInfo.path`. */
  getFileResource(path: string, options?: RequestOptions): Promise<HttpResource>;
}

const MAX_PART_NUMBER = 999;

export function createFileOperations(
  web: WebInterface,
  recordings: RecordingOperations,
): FileOperations {
  async function getFileResource(path: string, options?: RequestOptions): Promise<HttpResource> {
    return buildFileResource(web.connection, await web.getFamily(options), path);
  }

  async function findFile(path: string, options?: RequestOptions): Promise<FileInfo | null> {
    const headers = await fetchFileHeaders(web, await getFileResource(path, options), options);
    if (!headers) return null;
    const contentLength = headers.get('Content-Length');
    return {
      path,
      sizeBytes: contentLength ? Number(contentLength) : null,
      lastModified: headers.get('Last-Modified'),
      acceptsRanges: headers.get('Accept-Ranges') === 'bytes',
    };
  }

  async function findOptionalFile(
    path: string,
    options?: RequestOptions,
  ): Promise<FileInfo | null> {
    try {
      return await findFile(path, options);
    } catch (error) {
      if (mayMeanMissingFile(error)) return null;
      throw error;
    }
  }

  async function isListed(filePath: string, options?: RequestOptions): Promise<boolean> {
    const listing = await recordings.getRecordings(getParentDirectory(filePath), options);
    const listedPaths = listing.recordings.map((entry) => normalizeFilePath(entry.filePath));
    return listedPaths.includes(normalizeFilePath(filePath));
  }

  async function getFirstPart(filePath: string, options?: RequestOptions): Promise<FileInfo> {
    const restoredPath = restoreColons(filePath);
    try {
      const file =
        (restoredPath === filePath ? null : await findOptionalFile(filePath, options)) ??
        (await findFile(restoredPath, options));
      if (file) return file;
    } catch (error) {
      if (!mayMeanMissingFile(error) || (await isListed(filePath, options))) throw error;
    }
    throw new ReceiverError('fileMissing', `The receiver has no file ${filePath}`);
  }

  async function getFileParts(filePath: string, options?: RequestOptions): Promise<FileInfo[]> {
    const firstPart = await getFirstPart(filePath, options);
    const parts = [firstPart];
    while (parts.length <= MAX_PART_NUMBER) {
      const suffix = String(parts.length).padStart(3, '0');
      const part = await findOptionalFile(`${firstPart.path}.${suffix}`, options);
      if (!part) break;
      parts.push(part);
    }
    return parts;
  }

  return { getFileParts, getFileResource };
}

/** The response headers of a static file; null when it is missing. */
export function fetchFileHeaders(
  web: WebInterface,
  { url, headers }: HttpResource,
  options?: RequestOptions,
): Promise<Headers | null> {
  return web.sendRequest(
    // A compressed response would report the wrong Content-Length.
    { url, headers: { ...headers, 'Accept-Encoding': 'identity' }, method: 'HEAD' },
    async (response) => {
      if (response.status === 404) return null;
      await assertSuccessStatus(response);
      return isErrorPage(response) ? null : response.headers;
    },
    options,
  );
}

// OpenWebif 1.x on Python 3 answers 500 for a missing file, as it does for a real fault.
function mayMeanMissingFile(error: unknown): boolean {
  return error instanceof ReceiverError && error.status === 500;
}

// OpenWebif answers a missing file with status 200. Content-Type alone does not tell, since it
// depends on the receiver's MIME table, but a real file has Accept-Ranges.
function isErrorPage({ headers }: Response): boolean {
  return (
    !headers.has('Accept-Ranges') && /^text\/(?:html|plain)/.test(headers.get('Content-Type') ?? '')
  );
}
