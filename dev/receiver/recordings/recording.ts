import path from 'node:path';

import { getProgrammes } from '../lineup/programmes';
import type { FileContent } from './file-content';

export interface FakeRecording {
  path: string;
  title: string;
  channelName: string;
  description: string;
  longDescription: string;
  /** Unix seconds; 0 is unknown. */
  startSec: number;
  /** The listed duration; `null` is unknown. */
  durationSec: number | null;
  /** Percent watched on the receiver. */
  lastSeenPercent: number;
  /** The default is a looped scene. */
  content?: FileContent;
  /** Served as `<path>.001`, `<path>.002`, … */
  laterParts?: FileContent[];
  /** Overrides the size in `movielist`; 0 is unknown. */
  listedSizeBytes?: number;
}

const DEFAULT_START_SEC = Date.UTC(2026, 11, 20, 19, 15) / 1000;

export function createRecording(spec: Partial<FakeRecording> & { path: string }): FakeRecording {
  return {
    title: path.posix.parse(spec.path).name,
    channelName: 'Aurora One HD',
    description: '',
    longDescription: '',
    startSec: DEFAULT_START_SEC,
    durationSec: 3600,
    lastSeenPercent: 0,
    ...spec,
  };
}

/** Recordings in /media/hdd/movie/, one hour apart, with numbered titles. */
export function generateRecordings(recordingCount: number): FakeRecording[] {
  return Array.from({ length: recordingCount }, (_, index) => {
    const [name, minutes, description] = getProgrammes('general', index)[0] ?? ['', 0, ''];
    return createRecording({
      path: `/media/hdd/movie/Aurora One HD - ${name} ${index + 1}.ts`,
      description,
      title: `${name} ${index + 1}`,
      longDescription: `${description} Episode ${index + 1}.`,
      startSec: DEFAULT_START_SEC - index * 3600,
      durationSec: minutes * 60,
    });
  });
}
