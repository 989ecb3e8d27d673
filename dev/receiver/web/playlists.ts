import { resolveGroup } from '../lineup/lineup-index';
import { getEntryUrl, getIdFields } from '../lineup/reference';
import type { ReceiverState } from '../state';
import { findService } from './epg';
import { createNotFoundReply, createReply, type Reply, type WebRequest } from './reply';

const ENCODER_QUERY = 'bitrate=2000000&width=1280&height=720&vcodec=h264&acodec=aac';

function getHostName({ headers }: WebRequest): string {
  return (headers.host ?? '127.0.0.1').replace(/:\d+$/, '');
}

function createPlaylist(url: string): Reply {
  const playlist = `#EXTM3U \n#EXTVLCOPT:http-reconnect=true \n${url}\n`;
  return createReply(200, playlist, 'application/x-mpegurl');
}

function resolveStreamUrl(state: ReceiverState, request: WebRequest, reference: string): string {
  const { options, ports } = state;
  const host = getHostName(request);
  const entry = findService(state, reference);
  const channel = entry ? resolveGroup(entry) : { reference, name: '' };
  const entryUrl = getEntryUrl(channel.reference);
  if (entryUrl) return entryUrl.replace(`127.0.0.1:${ports.relay}`, `${host}:${ports.relay}`);
  const path = reference && `${getIdFields(channel.reference).join(':')}:`;
  if (channel.usesStreamRelay) return `http://${host}:${ports.relay}/${path}`;
  const transcoding = request.parameters.device === 'phone' ? options.transcoding : 'none';
  if (transcoding === 'proxy') return `http://${host}:${ports.transcoding}/${path}`;
  const query = transcoding === 'in-process' ? `?${ENCODER_QUERY}` : '';
  return `http://${host}:${ports.stream}/${path}${query}`;
}

export function getStreamPlaylist(state: ReceiverState, request: WebRequest): Reply {
  const reference = request.parameters.ref ?? '';
  if (state.options.mode === 'dreambox') {
    return createPlaylist(`http://${getHostName(request)}:${state.ports.stream}/${reference}`);
  }
  if (state.options.zapsBeforeStreaming && reference !== '') {
    state.options = { ...state.options, tvReference: reference };
  }
  return createPlaylist(resolveStreamUrl(state, request, reference));
}

export function getFilePlaylist(_state: ReceiverState, request: WebRequest): Reply {
  const file = encodeURIComponent(request.parameters.file ?? '');
  return createPlaylist(`http://${request.headers.host}/file?file=${file}`);
}

export function redirectToHls(state: ReceiverState, request: WebRequest): Reply {
  if (!state.options.hasHls || state.options.mode !== 'openwebif') return createNotFoundReply();
  const query = `ref=${encodeURIComponent(request.parameters.ref ?? '')}&bitrate=2000000`;
  const location = `http://${getHostName(request)}:${state.ports.hls}/stream.m3u8?${query}`;
  return createReply(307, '', undefined, { Location: location });
}
