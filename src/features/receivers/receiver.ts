import type {
  InterfaceFamily,
  ReceiverCapabilities,
  ReceiverConnection,
  WebAddress,
} from '@/enigma2/types';

export const DEFAULT_PORTS = { http: 80, https: 443, stream: 8001 };

export type ReceiverStatus = 'online' | 'offline' | 'authError' | 'unknown';
export type ReceiverLocation = 'home' | 'away';

export interface ReceiverAddress extends WebAddress {
  streamPort: number;
  streamUsesHttps: boolean;
}

/** What the editor sets, apart from the password. The inherited address is the home address. */
export interface ReceiverSettings extends ReceiverAddress {
  name: string;
  username: string | null;
  streamAuth: boolean;
  remoteAddress: ReceiverAddress | null;
}

/** What the app has learned from the receiver. */
export interface ReceiverObservations {
  lastStatus: ReceiverStatus;
  /** Unix milliseconds. */
  lastCheckedAt: number | null;
  family: InterfaceFamily | null;
  capabilities: ReceiverCapabilities | null;
}

export interface Receiver extends ReceiverSettings, ReceiverObservations {
  id: string;
  isActive: boolean;
}

export function getAddress(
  settings: ReceiverSettings,
  location: ReceiverLocation,
): ReceiverAddress {
  const { host, webPort, streamPort, useHttps, streamUsesHttps } =
    (location === 'away' && settings.remoteAddress) || settings;
  return { host, webPort, streamPort, useHttps, streamUsesHttps };
}

export function buildConnection(
  settings: ReceiverSettings,
  location: ReceiverLocation,
  password: string | null,
): ReceiverConnection {
  const { username, streamAuth } = settings;
  return { ...getAddress(settings, location), username, password, streamAuth };
}
