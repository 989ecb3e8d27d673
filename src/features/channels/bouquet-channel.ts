import type { Bouquet, Channel } from '@/enigma2/types';

/** A channel with the bouquet that zapping moves through. */
export interface BouquetChannel {
  channel: Channel;
  bouquet: Bouquet;
}

/** The number that selects the channel on the receiver's remote control. */
export function getRemoteNumber(channel: Channel, bouquet: Bouquet | null): number | null {
  if (channel.channelNumber === null) return null;
  return channel.channelNumber + (bouquet?.numberOffset ?? 0);
}

/** The bouquet that an entry of kind `bouquet` stands for. */
export function createSubBouquet({ channel, bouquet }: BouquetChannel): Bouquet {
  return {
    kind: bouquet.kind,
    name: channel.name,
    reference: channel.serviceRef,
    position: channel.position,
    numberOffset: 0,
  };
}
