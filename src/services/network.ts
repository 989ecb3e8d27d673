import type { Unsubscribe } from './subscription';

/** `wifi` includes Ethernet. `other` is a connection of unknown type, such as a VPN. */
export type NetworkType = 'wifi' | 'cellular' | 'other' | 'none';

export interface Network {
  getNetworkType(): Promise<NetworkType>;
  /** Fires when the type or the device's address changes, as between two Wi-Fi networks. */
  subscribe(listener: (networkType: NetworkType) => void): Unsubscribe;
}
