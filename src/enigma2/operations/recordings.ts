import { decodeLocations, decodeRecordings } from '../decoders/recordings';
import { appendTrailingSlash } from '../recording-paths';
import type { RecordingDirectory, RecordingListing, RequestOptions } from '../types';
import type { WebInterface } from '../web-interface';

export interface RecordingOperations {
  getLocations(options?: RequestOptions): Promise<RecordingDirectory[]>;
  /** Lists one directory, unsorted. A missing directory is empty. */
  getRecordings(directory: string, options?: RequestOptions): Promise<RecordingListing>;
}

export function createRecordingOperations(web: WebInterface): RecordingOperations {
  return {
    async getLocations(options) {
      return decodeLocations(await web.fetchDocument({ endpoint: 'getlocations' }, options));
    },
    async getRecordings(directory, options) {
      const path = appendTrailingSlash(directory);
      const fetchListing = async (dirname: string): Promise<RecordingListing> => {
        const call = { endpoint: 'movielist', parameters: { dirname } };
        return decodeRecordings(await web.fetchDocument(call, options), path);
      };
      const listing = await fetchListing(path);
      const isEmpty = listing.recordings.length === 0 && listing.directories.length === 0;
      const escapedPath = escapeNonAscii(path);
      // OpenWebif 1.x reads `dirname` as Latin-1, but expands %uXXXX.
      const needsEscapes =
        isEmpty && escapedPath !== path && (await web.getFamily(options)) === 'openwebif';
      return needsEscapes ? fetchListing(escapedPath) : listing;
    },
  };
}

function escapeNonAscii(text: string): string {
  return text.replace(
    /[\u0080-\uffff]/g,
    (character) => `%u${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`,
  );
}
