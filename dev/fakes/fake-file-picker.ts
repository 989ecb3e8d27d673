import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FilePicker, PickedFile } from '@/services/file-picker';

import type { FakePlatform } from './fake-platform';

export interface FakeFilePicker extends FilePicker {
  /** Creates the file that the next pick returns. Without it, the user cancels. */
  selectFile(name: string, content?: Uint8Array): PickedFile;
}

export function createFakeFilePicker(platform: FakePlatform, directory: string): FakeFilePicker {
  let selectedFile: PickedFile | null = null;
  let documentId = 0;

  return {
    selectFile(name, content = Buffer.from('media')) {
      const filePath = path.join(directory, name);
      mkdirSync(directory, { recursive: true });
      writeFileSync(filePath, content);
      documentId += 1;
      // An Android document URI contains neither the file's name nor its extension.
      const uri =
        platform === 'android'
          ? `content://com.android.providers.media.documents/document/video%3A${documentId}`
          : pathToFileURL(filePath).href;
      selectedFile = { uri, name, sizeBytes: content.length, mimeType: null };
      return selectedFile;
    },
    async pickMediaFile() {
      const file = selectedFile;
      selectedFile = null;
      return file;
    },
  };
}
