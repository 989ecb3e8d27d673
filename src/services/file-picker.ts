export interface PickedFile {
  /** `content://` on Android and `file://` on iOS. Access ends with the process. */
  uri: string;
  name: string;
  sizeBytes: number | null;
  mimeType: string | null;
}

export interface FilePicker {
  /** Opens a video or audio file in place. Resolves with `null` when the user cancels. */
  pickMediaFile(): Promise<PickedFile | null>;
}
