import { performance } from 'node:perf_hooks';

import { findChannel } from '../lineup/lineup-index';
import { getSid } from '../lineup/reference';
import { getBrowserClip } from '../media/clips';
import { SLICE_MS } from '../media/loop';
import { createMultiplexer } from '../media/multiplexer';
import type { ReceiverState } from '../state';
import { createNotFoundReply, createReply, type Reply, type WebRequest } from './reply';

/** Two GOPs, so that every segment starts with a keyframe. */
const SEGMENT_MS = 1920;
const PLAYLIST_SEGMENT_COUNT = 4;

function renderPlaylist(reference: string): string {
  const firstIndex = Math.floor(performance.now() / SEGMENT_MS);
  const segments = Array.from({ length: PLAYLIST_SEGMENT_COUNT }, (_, index) => {
    const query = `ref=${encodeURIComponent(reference)}&index=${firstIndex + index}`;
    return `#EXTINF:${SEGMENT_MS / 1000},\nsegment.ts?${query}\n`;
  });
  const header = `#EXTM3U\n#EXT-X-VERSION:3\n#EXT-X-TARGETDURATION:2\n`;
  return `${header}#EXT-X-MEDIA-SEQUENCE:${firstIndex}\n${segments.join('')}`;
}

export function answerHlsRequest(state: ReceiverState, request: WebRequest): Reply {
  const { ref = '', index } = request.parameters;
  const clip = findChannel(state.lineupIndex, ref)?.clip;
  if (!state.options.hasHls || !clip) return createNotFoundReply();
  if (request.pathname === '/stream.m3u8') {
    return createReply(200, renderPlaylist(ref), 'application/vnd.apple.mpegurl');
  }
  const sid = getSid(ref);
  const sliceCount = SEGMENT_MS / SLICE_MS;
  const { renderSlices } = createMultiplexer({ clip: getBrowserClip(clip, sid), sid });
  return createReply(200, renderSlices(Number(index ?? 0) * sliceCount, sliceCount), 'video/mp2t');
}
