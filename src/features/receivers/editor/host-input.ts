import { z } from 'zod';

import { DEFAULT_PORTS } from '../receiver';

/** What a typed host, `host:port` or pasted URL says. Whatever it does not say is absent. */
interface HostInput {
  host: string;
  webPort?: string;
  streamPort?: string;
  useHttps?: boolean;
  username?: string;
  password?: string;
}

const URL_PATTERN = /^(?:(https?):\/\/)?(?:([^:@/]*)(?::([^/]*))?@)?([^/?#]*)(.*)$/i;
const HOST_AND_PORT_PATTERN = /^(?:\[(.*)\]|([^:]*))(?::(\d*))?$/;
// Underscores are not legal in DNS names, but routers resolve receivers named with them.
const HOST_NAME_PATTERN = /^(?=.{1,253}$)(?!-)[\w-]{1,63}(?:\.(?!-)[\w-]{1,63})*\.?$/;
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;
const SERVICE_PATH_PATTERN = /^\/\d+:\d+:/;
// Text copied from a web page or a messenger can hold zero-width and direction marks.
const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e]/g;

function normalizeHost(text: string): string | null {
  if (NUMERIC_HOST_PATTERN.test(text)) {
    // Enigma2 displays 192.168.001.040, which URL parsers would read as octal.
    return z.ipv4().safeParse(text.replace(/\b0+(?=\d)/g, '')).data ?? null;
  }
  const isValid = HOST_NAME_PATTERN.test(text) || z.ipv6().safeParse(text).success;
  return isValid ? text.toLowerCase() : null;
}

function decodeUserInfo(text: string | undefined): string | undefined {
  try {
    return text && decodeURIComponent(text);
  } catch {
    // A literal percent sign.
    return text;
  }
}

function getPorts(
  scheme: string | undefined,
  port: string | undefined,
  path: string,
): Pick<HostInput, 'webPort' | 'streamPort' | 'useHttps'> {
  const isStreamUrl = Number(port) === DEFAULT_PORTS.stream || SERVICE_PATH_PATTERN.test(path);
  if (port && isStreamUrl) return { streamPort: port };
  if (!scheme) return port ? { webPort: port } : {};
  const useHttps = scheme.toLowerCase() === 'https';
  return { useHttps, webPort: port || String(DEFAULT_PORTS[useHttps ? 'https' : 'http']) };
}

/** Null when `text` holds no valid host name, IPv4 address or IPv6 address. */
export function parseHostInput(text: string): HostInput | null {
  const [, scheme, username, password, authority = '', path = ''] =
    URL_PATTERN.exec(text.replace(INVISIBLE_CHARACTERS, '').trim()) ?? [];
  const [, bracketedHost, plainHost, port] = HOST_AND_PORT_PATTERN.exec(authority) ?? [];
  // An IPv6 address without brackets matches neither form, and cannot have a port.
  const host = normalizeHost(bracketedHost ?? plainHost ?? authority);
  const hasUnknownScheme = authority.endsWith(':') && path.startsWith('/') && !scheme;
  if (host === null || hasUnknownScheme) return null;

  return {
    host,
    ...getPorts(scheme, port, path),
    username: decodeUserInfo(username),
    password: decodeUserInfo(password),
  };
}
