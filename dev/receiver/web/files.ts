import { unescape } from 'node:querystring';

import type { DiskFile } from '../recordings/disk';
import { getNowSec, type ReceiverState } from '../state';
import { findPicon, PICON_DIRECTORY } from './picons';
import {
  createErrorReply,
  createNotFoundReply,
  createReply,
  type Reply,
  type WebRequest,
} from './reply';

const PICON_MODIFIED_SEC = Date.UTC(2026, 0, 1) / 1000;

function findFile(state: ReceiverState, path: string): DiskFile | undefined {
  if (!path.startsWith(PICON_DIRECTORY)) return state.disk.get(path);
  const content = findPicon(state, path.slice(PICON_DIRECTORY.length));
  return content && { content, modifiedSec: PICON_MODIFIED_SEC };
}

/** The start and the exclusive end of a single range; `undefined` for any other header. */
function parseRange(header: string | undefined, sizeBytes: number): [number, number] | undefined {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (first) return [Number(first), last ? Math.min(Number(last) + 1, sizeBytes) : sizeBytes];
  return last ? [Math.max(0, sizeBytes - Number(last)), sizeBytes] : undefined;
}

/** Behaves as Twisted's `static.File`: no ETag, and `If-Range` is ignored. */
function serveFile(state: ReceiverState, request: WebRequest, path: string, file: DiskFile): Reply {
  const { content } = file;
  const sizeBytes = content.getSizeBytes();
  const modifiedSec = content.isGrowing?.() ? getNowSec(state.options) : file.modifiedSec;
  const headers: Reply['headers'] = {
    'Content-Type': path.endsWith('.png') ? 'image/png' : 'application/octet-stream',
    'Accept-Ranges': 'bytes',
    'Last-Modified': new Date(modifiedSec * 1000).toUTCString(),
    ...(request.endpoint === 'file' && { 'Content-Disposition': 'attachment' }),
  };
  const range =
    request.method === 'HEAD' ? undefined : parseRange(request.headers.range, sizeBytes);
  const [start, end] = range ?? [0, sizeBytes];
  if (range && start >= end) {
    return createReply(416, '', undefined, { ...headers, 'Content-Range': `bytes */${sizeBytes}` });
  }
  if (range) headers['Content-Range'] = `bytes ${start}-${end - 1}/${sizeBytes}`;
  return {
    status: range ? 206 : 200,
    headers,
    body: {
      getSizeBytes: () => end - start,
      read: (offset, length) => content.read(start + offset, length),
    },
  };
}

export function getFile(state: ReceiverState, request: WebRequest): Reply {
  const { mode } = state.options;
  const parameter = request.parameters.file ?? '';
  const path = mode === 'dreambox' ? unescape(parameter) : parameter;
  const file = findFile(state, path);
  if (file) return serveFile(state, request, path, file);
  if (mode === 'openwebif') return createReply(200, `File '${path}' not found`);
  return mode === 'dreambox' ? createNotFoundReply() : createErrorReply(500, 'Processing Failed');
}

export function getPiconFile(state: ReceiverState, request: WebRequest): Reply {
  const path = PICON_DIRECTORY + unescape(request.pathname.slice('/picon/'.length));
  const file = state.options.mode === 'dreambox' ? undefined : findFile(state, path);
  return file ? serveFile(state, request, path, file) : createNotFoundReply();
}
