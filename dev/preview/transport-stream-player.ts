import mpegts from 'mpegts.js';

import type { HttpResource } from '@/enigma2/types';

const BUFFER_AHEAD_SEC = 30;
// Values of mpegts.js' LoaderStatus.
const LOADER_IDLE = 0;
const LOADER_BUFFERING = 2;

export interface TransportStreamOptions {
  source: HttpResource;
  /** `null` for a live stream. */
  offsetBytes: number | null;
  onError(): void;
}

/** Feeds MPEG-TS to `video` and returns the function that closes the connection. */
export function attachTransportStream(
  video: HTMLVideoElement,
  options: TransportStreamOptions,
): () => void {
  mpegts.LoggingControl.enableAll = false;
  const player = mpegts.createPlayer(
    { type: 'mpegts', url: options.source.url, isLive: options.offsetBytes === null },
    {
      customLoader: createLoaderClass(options),
      enableStashBuffer: false,
      lazyLoadMaxDuration: BUFFER_AHEAD_SEC,
      lazyLoadRecoverDuration: BUFFER_AHEAD_SEC / 2,
      autoCleanupSourceBuffer: true,
    },
  );
  player.on(mpegts.Events.ERROR, options.onError);
  player.attachMediaElement(video);
  player.load();
  return () => player.destroy();
}

// The built-in loader cannot start at an offset, and holds the tuner until one more chunk arrives.
function createLoaderClass({
  source,
  offsetBytes,
  onError,
}: TransportStreamOptions): mpegts.CustomLoaderConstructor {
  return class extends mpegts.BaseLoader {
    private controller = new AbortController();

    constructor() {
      super('preview-loader');
    }

    override open(_segment: mpegts.MediaSegment, range: mpegts.Range): void {
      const controller = new AbortController();
      this.controller = controller;
      this._status = LOADER_BUFFERING;
      this.readBody(range.from, controller.signal).catch(() => {
        if (!controller.signal.aborted) onError();
      });
    }

    override abort(): void {
      this._status = LOADER_IDLE;
      this.controller.abort();
    }

    private async readBody(startIndex: number, signal: AbortSignal): Promise<void> {
      const range = offsetBytes !== null && { Range: `bytes=${offsetBytes + startIndex}-` };
      const headers = { ...source.headers, ...range };
      const response = await fetch(source.url, { headers, cache: 'no-store', signal });
      if (!response.ok || !response.body) throw new Error(`HTTP status=${response.status}`);

      const reader = response.body.getReader();
      let byteIndex = startIndex;
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        if (signal.aborted) return;
        this.onDataArrival(chunk.value.slice().buffer, byteIndex);
        byteIndex += chunk.value.length;
      }
      this._status = LOADER_IDLE;
      this.onComplete(startIndex, byteIndex - 1);
    }
  };
}
