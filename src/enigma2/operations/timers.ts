import { assertCommandSucceeded } from '../decoders/document';
import { decodeTimers } from '../decoders/timers';
import type { QueryParameters } from '../http/urls';
import { normalizeFilePath, removeExtension } from '../recording-paths';
import type { EpgEvent, RequestOptions, Timer } from '../types';
import type { WebInterface } from '../web-interface';

export interface TimerOperations {
  getTimers(options?: RequestOptions): Promise<Timer[]>;
  /** A conflict rejects with the kind `refused` and the receiver's message. */
  addEventTimer(
    event: Pick<EpgEvent, 'serviceRef' | 'eventId'>,
    options?: RequestOptions,
  ): Promise<void>;
  deleteTimer(
    timer: Pick<Timer, 'serviceRef' | 'startMs' | 'endMs'>,
    options?: RequestOptions,
  ): Promise<void>;
  /** Whether a timer is still writing to `filePath`. */
  isRecordingRunning(filePath: string, options?: RequestOptions): Promise<boolean>;
}

export function createTimerOperations(web: WebInterface): TimerOperations {
  async function runCommand(
    endpoint: string,
    parameters: QueryParameters,
    options?: RequestOptions,
  ): Promise<void> {
    assertCommandSucceeded(
      await web.fetchDocument({ endpoint, parameters, method: 'POST' }, options),
    );
  }

  return {
    getTimers: (options) => fetchTimers(web, options),
    addEventTimer: ({ serviceRef, eventId }, options) =>
      runCommand('timeraddbyeventid', { sRef: serviceRef, eventid: eventId }, options),
    deleteTimer: ({ serviceRef, startMs, endMs }, options) =>
      runCommand(
        'timerdelete',
        { sRef: serviceRef, begin: startMs / 1000, end: endMs / 1000 },
        options,
      ),
    async isRecordingRunning(filePath, options) {
      const path = normalizeFilePath(filePath);
      const timers = await fetchRunningRecordings(web, options);
      return timers.some(
        ({ fileStem }) =>
          fileStem !== null && [path, removeExtension(path)].includes(normalizeFilePath(fileStem)),
      );
    },
  };
}

export async function fetchRunningRecordings(
  web: WebInterface,
  options?: RequestOptions,
): Promise<Timer[]> {
  const timers = await fetchTimers(web, options);
  return timers.filter((timer) => timer.state === 'running' && timer.isRecording);
}

async function fetchTimers(web: WebInterface, options?: RequestOptions): Promise<Timer[]> {
  return decodeTimers(await web.fetchDocument({ endpoint: 'timerlist', method: 'POST' }, options));
}
