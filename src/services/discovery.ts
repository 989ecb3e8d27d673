import type { Unsubscribe } from './subscription';

/** An mDNS announcement. Printers announce `web` too, so confirm each one with `about`. */
export interface DiscoveredService {
  /** `web` is `_http._tcp`, `stream` is `_e2stream._tcp`. */
  type: 'web' | 'stream';
  name: string;
  /** An IPv4 address. */
  host: string;
  port: number;
}

export type DiscoveryEvent =
  | { type: 'found'; service: DiscoveredService }
  | { type: 'failed'; reason: 'permissionDenied' | 'unknown' };

export interface Discovery {
  /** Browses until the returned function is called. Each service is reported once per listener. */
  subscribe(listener: (event: DiscoveryEvent) => void): Unsubscribe;
}
