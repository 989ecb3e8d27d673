import type { PauseReason } from '../download';

export type DownloadErrorKind =
  | 'notEnoughStorage'
  | 'diskFull'
  | 'fileMissing'
  /** The transfer completed with another size than the source has, as an error page does. */
  | 'invalidFile'
  /** Without a size, a short file could not be told from a complete one. */
  | 'unknownSize'
  | 'receiverRemoved'
  /** The files of a finished download are gone, as after restoring a backup. */
  | 'filesLost'
  | 'unknown';

/** Ends an attempt until the user retries. */
export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  readonly kind: DownloadErrorKind;

  constructor(kind: DownloadErrorKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

/** Ends an attempt that the queue repeats by itself. */
export class DownloadInterruption extends Error {
  override readonly name = 'DownloadInterruption';
  readonly reason: PauseReason;

  constructor(reason: PauseReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
