import type { IncomingHttpHeaders } from 'node:http';
import { unescape } from 'node:querystring';
import { URLSearchParams } from 'node:url';

import type { ServerName } from '../options';
import type { LoggedRequest } from '../state';

export interface StreamRequest extends LoggedRequest {
  /** The path without its leading slash, percent-decoded once. */
  target: string;
  /** The header line as Enigma2 finds it: by a case-sensitive match. */
  exactAuthorization?: string;
}

export function parseStreamRequest(server: ServerName, head: string): StreamRequest {
  const [requestLine = '', ...headerLines] = head.split(/\r?\n/);
  const [method = '', url = ''] = requestLine.split(' ');
  const headers: IncomingHttpHeaders = {};
  for (const line of headerLines) {
    const [, name, value] = /^([^:]+):\s*(.*)$/.exec(line) ?? [];
    if (name) headers[name.toLowerCase()] = value;
  }
  // A question mark separates parameters, too.
  const [path = '', ...queryParts] = url.split('?');
  return {
    server,
    method,
    url,
    headers,
    endpoint: 'stream',
    parameters: Object.fromEntries(new URLSearchParams(queryParts.join('&'))),
    target: unescape(path.slice(1)),
    exactAuthorization: /^Authorization: (Basic \S+)/m.exec(head)?.[1],
  };
}
