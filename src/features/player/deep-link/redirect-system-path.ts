const CHANNEL_LINK_PATTERN = /^(?:app|sidetuner):\/*play\/?(?=\?|$)/i;

/**
 * Turns a channel link into a path. The router decodes the query of a full URL twice, which
 * destroys the `%3a` escapes of a service reference and any `&` in a receiver's name.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.replace(CHANNEL_LINK_PATTERN, '/play');
}
