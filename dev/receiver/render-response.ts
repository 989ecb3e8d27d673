import type { Buffer } from 'node:buffer';

import type { ReceiverOptions } from './options';
import { readAllContent } from './recordings/file-content';
import { createState } from './state';
import { parseUrl, routeRequest } from './web/router';

interface RenderedResponse {
  status: number;
  contentType: string;
  body: Buffer;
}

const NO_PORTS = { web: 0, stream: 0, transcoding: 0, relay: 0, iptv: 0, hls: 0 };

/** Answers web URLs without a socket, a login or a session, for benchmarks and decoder tests. */
export function createResponseRenderer(
  options: Partial<ReceiverOptions> = {},
): (url: string) => RenderedResponse {
  const state = createState(options, '127.0.0.1', NO_PORTS);
  return (url) => {
    const request = { server: 'web' as const, method: 'GET', headers: {}, ...parseUrl(url) };
    const { status, headers, body } = routeRequest(state, request);
    return { status, contentType: headers['Content-Type'] ?? '', body: readAllContent(body) };
  };
}
