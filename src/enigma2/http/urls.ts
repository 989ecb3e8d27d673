import type { HttpResource } from '../types';

export type QueryParameters = Record<string, string | number>;

export interface Credentials {
  username: string | null;
  password: string | null;
}

// With the `u` flag, only surrogates that are not part of a pair match.
const LONE_SURROGATE_PATTERN = /[\ud800-\udfff]/gu;
const INLINE_CREDENTIALS_PATTERN = /^(https?:\/\/)([^/?#:]*)(?::([^/?#]*))?@/i;

/** `encodeURIComponent` that accepts the lone surrogates of non-UTF-8 file names. */
export function encodeComponent(text: string): string {
  return encodeURIComponent(text.replace(LONE_SURROGATE_PATTERN, '\ufffd'));
}

export function encodePath(path: string): string {
  return /^[\w./-]*$/.test(path) ? path : path.split('/').map(encodeComponent).join('/');
}

/** Escapes what RFC 3986 allows nowhere in a URL, which libVLC rejects. Existing escapes stay. */
export function escapeIllegalCharacters(url: string): string {
  return url.replace(/%(?![0-9a-f]{2})|[^\w%!#$&'()*+,./:;=?@[\]~-]+/gi, encodeComponent);
}

/** Protects a value from a handler that percent-decodes it a second time. */
export function escapePercent(text: string): string {
  return text.replace(/%/g, '%25');
}

export function encodeParameters(parameters: QueryParameters): string {
  return Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeComponent(String(value))}`)
    .join('&');
}

export function buildOrigin(host: string, port: number, useHttps: boolean): string {
  const isBareIpv6 = host.includes(':') && !host.startsWith('[');
  const urlHost = isBareIpv6 ? `[${escapePercent(host)}]` : host;
  return `${useHttps ? 'https' : 'http'}://${urlHost}:${port}`;
}

export function createResource(url: string, credentials: Credentials | null): HttpResource {
  if (!credentials?.username) return { url, headers: {}, inlineUrl: url };
  const { username } = credentials;
  const password = credentials.password ?? '';
  const bytes = new TextEncoder().encode(`${username}:${password}`);
  const userInfo = `${encodeComponent(username)}:${encodeComponent(password)}`;
  return {
    url,
    headers: { Authorization: `Basic ${btoa(String.fromCharCode(...bytes))}` },
    inlineUrl: url.replace('://', () => `://${userInfo}@`),
  };
}

/** Moves the inline credentials of `inlineUrl`, if it has any, into a header. */
export function parseResourceUrl(inlineUrl: string): HttpResource {
  const match = INLINE_CREDENTIALS_PATTERN.exec(inlineUrl);
  if (!match) return createResource(inlineUrl, null);
  const [prefix, scheme = '', username = '', password = ''] = match;
  const credentials = { username: decodeUserInfo(username), password: decodeUserInfo(password) };
  return { ...createResource(scheme + inlineUrl.slice(prefix.length), credentials), inlineUrl };
}

function decodeUserInfo(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A hand-written IPTV URL can hold an unescaped `%`.
    return text;
  }
}
