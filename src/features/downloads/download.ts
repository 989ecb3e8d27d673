import { z } from 'zod';

/** One file of a recording, as the receiver described it before the transfer. */
const sourcePartSchema = z.object({
  path: z.string(),
  sizeBytes: z.number(),
  lastModified: z.string().nullable(),
});

const downloadSchema = z.object({
  id: z.string(),
  recordingKey: z.string(),
  receiverId: z.string(),
  recording: z.object({
    filePath: z.string(),
    title: z.string(),
    channelName: z.string().nullable(),
    startedAtMs: z.number().nullable(),
    durationSec: z.number().nullable(),
  }),
  createdAtMs: z.number(),
  /** Empty until the first attempt has reached the receiver. */
  parts: z.array(sourcePartSchema),
  totalBytes: z.number().nullable(),
  /** As of the last change of `state`. A running transfer reports through `TransferProgress`. */
  receivedBytes: z.number(),
  state: z.enum(['queued', 'downloading', 'paused', 'done', 'failed']),
  /** Set while paused. Every pause but the user's ends by itself. */
  pauseReason: z
    .enum(['user', 'noNetwork', 'noWifi', 'unreachable', 'stillRecording', 'sourceChanged'])
    .nullable(),
  /** Set while failed; text for the user. */
  failure: z.object({ title: z.string(), detail: z.string() }).nullable(),
});

export type Download = z.infer<typeof downloadSchema>;
export type SourcePart = z.infer<typeof sourcePartSchema>;
export type PauseReason = NonNullable<Download['pauseReason']>;
export type DownloadStatus = Pick<Download, 'state' | 'pauseReason' | 'failure'>;

export const QUEUED: DownloadStatus = { state: 'queued', pauseReason: null, failure: null };
export const DOWNLOADING: DownloadStatus = { ...QUEUED, state: 'downloading' };
export const DONE: DownloadStatus = { ...QUEUED, state: 'done' };

export function createPausedStatus(pauseReason: PauseReason): DownloadStatus {
  return { state: 'paused', pauseReason, failure: null };
}

export function createFailedStatus(failure: Download['failure']): DownloadStatus {
  return { state: 'failed', pauseReason: null, failure };
}

/** Null when `json` is not a stored download. */
export function parseDownload(json: string): Download | null {
  try {
    return downloadSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** The reason of a pause that ends by itself; null in every other state. */
export function getWaitReason({ pauseReason }: Download): Exclude<PauseReason, 'user'> | null {
  return pauseReason === 'user' ? null : pauseReason;
}

/** True when the queue continues the download without the user. */
export function isPending({ state, pauseReason }: Download): boolean {
  return state !== 'done' && state !== 'failed' && pauseReason !== 'user';
}

export function sumBytes(sizesBytes: number[]): number {
  return sizesBytes.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
}
