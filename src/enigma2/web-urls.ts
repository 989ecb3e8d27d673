import { buildOrigin, createResource, encodeComponent, escapePercent } from './http/urls';
import type { HttpResource, InterfaceFamily, WebConnection } from './types';

/** `path` is URL-encoded. The slash is enforced, so that no `path` can alter the host. */
export function buildWebResource(connection: WebConnection, path: string): HttpResource {
  const origin = buildOrigin(connection.host, connection.webPort, connection.useHttps);
  return createResource(`${origin}/${path.replace(/^\//, '')}`, connection);
}

export function buildFileRequestPath(family: InterfaceFamily, filePath: string): string {
  // The Dreambox interface decodes the parameter twice.
  const value = family === 'dreambox' ? escapePercent(filePath) : filePath;
  return `/file?file=${encodeComponent(value)}`;
}

export function buildFileResource(
  connection: WebConnection,
  family: InterfaceFamily,
  filePath: string,
): HttpResource {
  return buildWebResource(connection, buildFileRequestPath(family, filePath));
}

export function buildPiconResource(connection: WebConnection, piconPath: string): HttpResource {
  return buildWebResource(connection, piconPath);
}
