import { Buffer } from 'node:buffer';
import { STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { createCorsHeaders } from '../cors';
import { HTML_PAGE, takeFault, type Fault } from '../faults';
import { createBufferContent, readAllContent } from '../recordings/file-content';
import type { ReceiverState } from '../state';
import { answerRequest, createChallengeHeaders } from './access';
import { answerHlsRequest } from './hls';
import { createErrorReply, createReply, type Reply, type WebRequest } from './reply';
import { parseUrl } from './router';
import { sendReply } from './send-reply';

function createFaultReply(
  state: ReceiverState,
  request: WebRequest,
  fault: Fault,
): Reply | undefined {
  switch (fault.kind) {
    case 'html':
      return createReply(200, HTML_PAGE);
    case 'body':
      return createReply(200, fault.body, fault.contentType);
    case 'status': {
      const headers = fault.status === 401 ? createChallengeHeaders(state) : {};
      return createErrorReply(fault.status, STATUS_CODES[fault.status] ?? 'Error', headers);
    }
    case 'redirect':
      return createReply(302, '', undefined, { Location: fault.location });
    case 'oversized':
      return {
        status: 200,
        headers: {
          'Content-Type': request.pathname.startsWith('/api/') ? 'application/json' : 'text/xml',
        },
        body: { getSizeBytes: () => fault.sizeBytes, read: (_, size) => Buffer.alloc(size, ' ') },
      };
    default:
      return undefined;
  }
}

function compressReply(reply: Reply, { pathname, headers }: WebRequest): Reply {
  if (!pathname.startsWith('/api/') || !headers['accept-encoding']?.includes('gzip')) return reply;
  return {
    status: reply.status,
    headers: { ...reply.headers, 'Content-Encoding': 'gzip' },
    body: createBufferContent(gzipSync(readAllContent(reply.body), { level: 1 })),
  };
}

function getCorsHeaders({ options }: ReceiverState, message: IncomingMessage): Reply['headers'] {
  if (options.allowsCors) return createCorsHeaders(message.headers);
  return options.mode === 'openwebif' ? { 'Access-Control-Allow-Origin': '*' } : {};
}

export async function handleHttpRequest(
  state: ReceiverState,
  server: 'web' | 'hls',
  message: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method = 'GET', url = '/', headers } = message;
  const corsHeaders = getCorsHeaders(state, message);
  if (method === 'OPTIONS' && state.options.allowsCors) {
    return sendReply(response, createReply(204, '', undefined, corsHeaders));
  }
  const formBody = method === 'POST' ? await text(message) : '';
  const request: WebRequest = { server, method, headers, ...parseUrl(url, formBody) };
  state.requests.push(request);

  const fault = await takeFault(state.faultRules, request);
  if (fault?.kind === 'timeout' || response.destroyed) return;
  const served =
    fault?.kind === 'ignore-range' ? { ...request, headers: { ...headers, range: '' } } : request;
  const reply =
    (fault && createFaultReply(state, request, fault)) ??
    (server === 'hls'
      ? answerHlsRequest(state, served)
      : answerRequest(state, served, message.socket.remoteAddress ?? ''));
  Object.assign(reply.headers, corsHeaders);
  // A fault's byte counts refer to the uncompressed body.
  return sendReply(response, fault ? reply : compressReply(reply, request), fault);
}
