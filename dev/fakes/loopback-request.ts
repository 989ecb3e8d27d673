import http from 'node:http';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Sends a GET on its own connection. Any host but loopback is unreachable, as is HTTPS. */
export function requestLoopbackUrl(
  url: string,
  headers: Record<string, string>,
  signal: AbortSignal,
): Promise<http.IncomingMessage> {
  return new Promise((resolve, reject) => {
    const { protocol, hostname } = new URL(url);
    if (signal.aborted || protocol !== 'http:' || !LOOPBACK_HOST_PATTERN.test(hostname)) {
      throw new Error(`No connection to hostname=${hostname}`);
    }
    const request = http.get(url, { headers, agent: false }, resolve).on('error', reject);
    signal.addEventListener('abort', () => request.destroy());
  });
}
