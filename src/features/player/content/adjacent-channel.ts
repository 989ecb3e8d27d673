import { isPlayableKind } from '@/enigma2/channel-kind';
import type { Channel } from '@/enigma2/types';

import type { ZapDirection } from './player-content';

/** Skips entries that cannot play and wraps at both ends. Null when there is no other channel. */
export function findAdjacentChannel(
  entries: readonly Channel[],
  current: Channel,
  direction: ZapDirection,
): Channel | null {
  // A bouquet can repeat a service, and a refresh can move it to another position.
  const matches = entries.filter(({ serviceKey }) => serviceKey === current.serviceKey);
  const { position } =
    matches.find((match) => match.position === current.position) ?? matches[0] ?? current;
  const candidates = entries.filter(
    (entry) => isPlayableKind(entry.kind) && entry.serviceKey !== current.serviceKey,
  );
  const adjacent =
    direction === 'next'
      ? (candidates.find((entry) => entry.position > position) ?? candidates[0])
      : (candidates.findLast((entry) => entry.position < position) ?? candidates.at(-1));
  return adjacent ?? null;
}
