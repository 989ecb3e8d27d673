/** The downloads directory. File names are relative, because its path changes with an iOS update. */
export interface DownloadStorage {
  /** The URI that a playback engine opens. Valid for this launch only. */
  getFileUri(fileName: string): string;
  /** `null` when the file does not exist. iOS creates the file when its transfer completes. */
  getFileSizeBytes(fileName: string): Promise<number | null>;
  getFreeSpaceBytes(): Promise<number>;
  listFileNames(): Promise<string[]>;
  /** For small metadata files. Rejects when the file does not exist. */
  readTextFile(fileName: string): Promise<string>;
  writeTextFile(fileName: string, text: string): Promise<void>;
  /** Also discards the partial data of a transfer to `fileName`. A missing file is no error. */
  deleteFile(fileName: string): Promise<void>;
}
