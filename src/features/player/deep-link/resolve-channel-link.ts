import { z } from 'zod';

import type { SqlExecutor } from '@/database/database';
import { getChannelKind, isPlayableKind, isRadioService } from '@/enigma2/channel-kind';
import { getServiceKey, parseServiceReference } from '@/enigma2/service-reference';
import type { Channel } from '@/enigma2/types';
import { findCachedChannel } from '@/features/channels/channel-directory';
import type { ChannelItem } from '@/features/now-playing/player-item';
import type { Receiver } from '@/features/receivers/receiver';
import { translate } from '@/locales/translate';

/** A repeated parameter arrives as an array, which counts as missing. */
export const channelLinkSchema = z.object({
  ref: z.string().trim().catch(''),
  receiver: z.string().trim().catch(''),
});

type ChannelLink = z.infer<typeof channelLinkSchema>;

export type LinkProblem = 'invalid' | 'notInBouquet' | 'noReceiver' | 'unknownReceiver';

type LinkResolution = { item: ChannelItem } | { problem: LinkProblem };

function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

function findLinkedReceiver(receivers: Receiver[], name: string): Receiver | undefined {
  const candidates = name
    ? receivers.filter((receiver) => normalizeName(receiver.name) === normalizeName(name))
    : receivers;
  return candidates.find(({ isActive }) => isActive) ?? candidates[0];
}

export async function resolveChannelLink(
  database: SqlExecutor,
  receivers: Receiver[],
  link: ChannelLink,
): Promise<LinkResolution> {
  const reference = parseServiceReference(link.ref);
  if (!reference || !isPlayableKind(getChannelKind(reference))) return { problem: 'invalid' };
  if (receivers.length === 0) return { problem: 'noReceiver' };
  const receiverId = findLinkedReceiver(receivers, link.receiver)?.id;
  if (!receiverId) return { problem: 'unknownReceiver' };

  const cached = await findCachedChannel(database, receiverId, link.ref);
  if (cached) return { item: { kind: 'channel', receiverId, ...cached } };
  // Any app or web page can send a link, so it must not choose a URL or a file to open.
  if (reference.path !== '') return { problem: 'notInBouquet' };

  const channel: Channel = {
    serviceRef: link.ref,
    serviceKey: getServiceKey(link.ref),
    name: reference.name || translate('player.deepLink.unnamedChannel'),
    kind: 'service',
    position: 0,
    channelNumber: null,
    isRadio: isRadioService(reference),
    piconPath: null,
    needsPiconLookup: true,
  };
  return { item: { kind: 'channel', receiverId, channel, bouquet: null } };
}
