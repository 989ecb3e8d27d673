import { parseResourceUrl } from '@/enigma2/http/urls';
import type { HttpResource } from '@/enigma2/types';
import type {
  EngineEventPayload,
  EngineKind,
  EngineListener,
  EngineRequest,
  PlaybackEngine,
} from '@/playback/playback-engine';

import { resolveDownloadUri } from './preview-downloads';
import { attachTransportStream } from './transport-stream-player';
import {
  getOffsetBytes,
  probeTransportStreamFile,
  type TransportStreamFile,
} from './transport-stream-probe';

// mpegts.js plays one audio track and no DVB subtitles. These fill the pickers and have no effect.
const SAMPLE_TRACKS = {
  audioTracks: [
    { id: '1', name: 'Track 1 - [German]' },
    { id: '2', name: 'Track 2 - [English]' },
  ],
  subtitleTracks: [
    { id: '3', name: 'DVB subtitles - [German]' },
    { id: '4', name: 'DVB subtitles - [English]' },
  ],
};

interface OpenMedia {
  request: EngineRequest;
  listener: EngineListener;
  source: HttpResource;
  /** `null` for live streams and for files that the browser plays by itself. */
  file: TransportStreamFile | null;
  /** The media position at which the element's own timeline starts. */
  offsetMs: number;
  isPaused: boolean;
  detach?(): void;
}

/** Plays in `video`: through mpegts.js in place of libVLC, and natively in place of expo-video. */
export function createPreviewEngine(kind: EngineKind, video: HTMLVideoElement): PlaybackEngine {
  let current: OpenMedia | null = null;

  function emitEvent(payload: EngineEventPayload): void {
    current?.listener({ ...payload, sessionId: current.request.sessionId });
  }

  function startElement(): void {
    video.play().catch((error: DOMException) => {
      // Without a user gesture, a browser allows only muted playback.
      if (error.name !== 'NotAllowedError' || video.muted) return;
      video.muted = true;
      startElement();
    });
  }

  function attachMedia(media: OpenMedia, positionMs: number): void {
    media.detach?.();
    media.offsetMs = positionMs;
    if (kind === 'system') {
      video.src = media.source.url;
    } else {
      media.detach = attachTransportStream(video, {
        source: media.source,
        offsetBytes: media.file && getOffsetBytes(media.file, positionMs),
        onError: () => emitEvent({ type: 'error' }),
      });
    }
    if (!media.isPaused) startElement();
  }

  async function loadMedia(media: OpenMedia): Promise<void> {
    media.source.url = await resolveDownloadUri(media.source.url);
    const isFile = /^blob:|\/file\?/.test(media.source.url);
    if (kind === 'libVlc' && isFile) media.file = await probeTransportStreamFile(media.source);
    if (current === media) attachMedia(media, 0);
  }

  video.playsInline = true;
  video.onloadedmetadata = () => emitEvent({ type: 'tracks', ...SAMPLE_TRACKS });
  video.onended = () => emitEvent({ type: 'ended' });
  video.onerror = () => emitEvent({ type: 'error' });
  video.onplaying = () => emitEvent({ type: 'resumed' });
  video.ontimeupdate = () => {
    if (!current || video.readyState < video.HAVE_CURRENT_DATA) return;
    const elementDurationMs = kind === 'system' ? Math.round(video.duration * 1000) : 0;
    emitEvent({
      type: 'time',
      positionMs: current.offsetMs + Math.round(video.currentTime * 1000),
      durationMs: current.file?.durationMs ?? elementDurationMs,
    });
  };

  return {
    open(request, listener) {
      const source = parseResourceUrl(request.url);
      const media = { request, listener, source, file: null, offsetMs: 0, isPaused: false };
      current = media;
      video.muted = request.isMuted;
      loadMedia(media).catch(() => current === media && emitEvent({ type: 'error' }));
    },
    async stop() {
      const media = current;
      current = null;
      media?.detach?.();
      video.removeAttribute('src');
      video.load();
    },
    pause() {
      if (current) current.isPaused = true;
      video.pause();
    },
    resume() {
      if (current) current.isPaused = false;
      startElement();
    },
    seek(positionMs) {
      if (current?.file) attachMedia(current, positionMs);
      else video.currentTime = positionMs / 1000;
    },
    selectAudioTrack: (trackId) => void (video.dataset.audioTrack = trackId),
    selectSubtitleTrack: (trackId) => void (video.dataset.subtitleTrack = trackId ?? ''),
    setMuted: (isMuted) => void (video.muted = isMuted),
  };
}
