export interface TransferRequest {
  /** Must not contain credentials; those belong in `headers`. */
  url: string;
  headers: Record<string, string>;
  /** Destination in `DownloadStorage`. */
  fileName: string;
  /** Counts resumed bytes too, so the value drops when a transfer restarts. Up to 10 calls a second. */
  onProgress(receivedBytes: number): void;
  /** Aborting pauses the transfer and keeps its partial data. */
  signal: AbortSignal;
}

export type TransferFailure =
  | { kind: 'network' }
  | { kind: 'diskFull' }
  | { kind: 'http'; status: number }
  | { kind: 'unknown'; message: string };

export type TransferResult =
  | { outcome: 'completed'; sizeBytes: number }
  | { outcome: 'paused' }
  | { outcome: 'failed'; failure: TransferFailure };

export interface FileTransfer {
  /**
   * Continues from the partial data of `fileName` where the platform kept any, and otherwise starts
   * at byte 0. Never rejects. No response header is checked: the caller deletes the file first when
   * the source has changed, and verifies `sizeBytes`.
   */
  downloadFile(request: TransferRequest): Promise<TransferResult>;
}
