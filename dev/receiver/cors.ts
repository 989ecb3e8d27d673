import type { IncomingHttpHeaders } from 'node:http';

/** No real receiver sends these; they let the browser preview read every port. */
export function createCorsHeaders(requestHeaders: IncomingHttpHeaders): Record<string, string> {
  return {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, HEAD, POST',
    'Access-Control-Allow-Headers':
      requestHeaders['access-control-request-headers'] ?? 'Authorization, Range',
    'Access-Control-Allow-Private-Network': 'true',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '600',
  };
}
