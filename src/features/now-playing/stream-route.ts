import type { StreamQuality } from '@/enigma2/types';
import type { PreferenceStore } from '@/features/preferences/preference-store';
import type { ReceiverManager } from '@/features/receivers/receiver-manager';
import type { Network } from '@/services/network';

export interface StreamRouteDependencies {
  receiverManager: ReceiverManager;
  preferences: PreferenceStore;
  network: Network;
}

export interface StreamRoute {
  /** The stream passes through the away address or mobile data. */
  isRemote: boolean;
  defaultQuality: StreamQuality;
}

export async function getStreamRoute(
  { receiverManager, preferences, network }: StreamRouteDependencies,
  receiverId: string,
): Promise<StreamRoute> {
  const isRemote =
    receiverManager.getConnectionState(receiverId).location === 'away' ||
    (await network.getNetworkType()) === 'cellular';
  return { isRemote, defaultQuality: preferences.get(isRemote ? 'awayQuality' : 'homeQuality') };
}
