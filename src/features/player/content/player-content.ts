import { createContext, use } from 'react';

import type { EpgEvent } from '@/enigma2/types';
import type { ChannelItem, PlayerItem } from '@/features/now-playing/player-item';

export type ZapDirection = 'next' | 'previous';

export interface LiveContent {
  item: ChannelItem;
  channelNumber: number | null;
  event: EpgEvent | null;
  upcomingEvents: EpgEvent[];
  /** The receiver's clock. */
  nowMs: number;
  /** Null when the bouquet has no other channel. */
  zap: ((direction: ZapDirection) => void) | null;
}

/** What the Player says about its item. */
export interface PlayerContent {
  item: PlayerItem;
  title: string;
  /** The channel's name, with the date for a recording. Null when the title says it all. */
  subtitle: string | null;
  description: string;
  tint: string;
  live: LiveContent | null;
}

export const PlayerContentContext = createContext<PlayerContent | null>(null);

export function usePlayerContent(): PlayerContent {
  const content = use(PlayerContentContext);
  if (!content) throw new Error('usePlayerContent was called outside PlayerContentProvider');
  return content;
}
