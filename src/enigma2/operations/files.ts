import { assertSuccessStatus } from '../http/response-status';
import { sendRequest } from '../http/send-request';
import { ReceiverError } from '../receiver-error';
import { restoreColons } from '../recording-paths';
import type { FileInfo, HttpResource, RequestOptions } from '../types';
import type { WebInterface } from '../web-interface';
import { buildFileResource } from '../web-urls';

export interface FileOperations {
  /** Rejects with the kind `fileMissing` when the receiver has no such file. */
  getFileInfo(filePath: string, options?: RequestOptions): Promise<FileInfo>;
  /** The file, followed by the `.001`, `.002` … parts of a split recording. */
  getFileParts(filePath: string, options?: RequestOptions): Promise<FileInfo[]>;
  /** `path` is a `FileInfo.path`. */
  getFileResource(path: string, options?: RequestOptions): Promise<HttpResource>;
}

const MAX_PART_NUMBER = 999;

export function createFileOperations(web: WebInterface): FileOperations {
  async function getFileResource(path: string, options?: RequestOptions): Promise<HttpResource> {
    return buildFileResource(web.connection, await web.getFamily(options), path);
  }

  async function findFile(path: string, options?: RequestOptions): Promise<FileInfo | null> {
    const headers = await fetchFileHeaders(await getFileResource(path, options), options);
    if (!headers) return null;
    const contentLength = headers.get('Content-Length');
    return {
      path,
      sizeBytes: contentLength ? Number(contentLength) : null,
      lastModified: headers.get('Last-Modified'),
      acceptsRanges: headers.get('Accept-Ranges') === 'bytes',
    };
  }

  // OpenWebif 1.x on Python 3 answers 500 for a missing file. That also is the status of a real
  // fault, so it counts as missing only where a file may well be absent.
  async function findOptionalFile(
    path: string,
    options?: RequestOptions,
  ): Promise<FileInfo | null> {
    try {
      return await findFile(path, options);
    } catch (error) {
      if (error instanceof ReceiverError && error.status === 500) return null;
      throw error;
    }
  }

  async function getFileInfo(filePath: string, options?: RequestOptions): Promise<FileInfo> {
    const restoredPath = restoreColons(filePath);
    const file =
      (restoredPath === filePath ? null : await findOptionalFile(filePath, options)) ??
      (await findFile(restoredPath, options));
    if (!file) throw new ReceiverError('fileMissing', `The receiver has no file ${filePath}`);
    return file;
  }

  async function getFileParts(filePath: string, options?: RequestOptions): Promise<FileInfo[]> {
    const firstPart = await getFileInfo(filePath, options);
    const parts = [firstPart];
    while (parts.length <= MAX_PART_NUMBER) {
      const suffix = String(parts.length).padStart(3, '0');
      const part = await findOptionalFile(`${firstPart.path}.${suffix}`, options);
      if (!part) break;
      parts.push(part);
    }
    return parts;
  }

  return { getFileInfo, getFileParts, getFileResource };
}

/** The response headers of a static file; null when it is missing. */
export function fetchFileHeaders(
  { url, headers }: HttpResource,
  options?: RequestOptions,
): Promise<Headers | null> {
  return sendRequest(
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

// OpenWebif answers a missing file with status 200. Content-Type alone does not tell, since it
// depends on the receiver's MIME table, but a real file has Accept-Ranges.
function isErrorPage({ headers }: Response): boolean {
  return (
    !headers.has('Accept-Ranges') && /^text\/(?:html|plain)/.test(headers.get('Content-Type') ?? '')
  );
}
