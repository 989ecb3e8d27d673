import { ReceiverError } from '../receiver-error';

// expo/fetch passes on only the native message. iOS localizes it, hence the translations.
const CERTIFICATE_PATTERN = /[cz]erti[fy]|cert_|certpath|trust anchor|not verified/i;
const TLS_PATTERN = /ssl|tls|handshake|secure connection|sichere verbindung/i;
const MAX_CAUSE_DEPTH = 3;

/** Classifies a rejection of `fetch` from Node, OkHttp or NSURLSession. */
export function classifyFetchError(error: unknown, url: string): ReceiverError {
  const [, scheme, host = ''] = /^(\w+):\/\/([^/:]*)/.exec(url) ?? [];
  // Android names the host, which could itself contain one of the patterns.
  const description = describeError(error, MAX_CAUSE_DEPTH).split(host).join('');
  if (scheme === 'https' && CERTIFICATE_PATTERN.test(description)) {
    return new ReceiverError('untrustedCertificate', 'The TLS certificate is not trusted');
  }
  if (scheme === 'https' && TLS_PATTERN.test(description)) {
    return new ReceiverError('tlsFailure', 'The TLS handshake failed');
  }
  return new ReceiverError('unreachable', `Connection failed: ${describeError(error, 2)}`);
}

function describeError(error: unknown, depth: number): string {
  if (depth === 0 || typeof error !== 'object' || error === null) return '';
  const { message, code, cause } = error as { message?: string; code?: string; cause?: unknown };
  return [message, code, describeError(cause, depth - 1)].filter(Boolean).join(' ');
}
