import { createContext, use } from 'react';

import type { Channel, EpgEvent } from '@/enigma2/types';

export type PlayerSheet =
  | { name: 'more' | 'subtitles' | 'audio' | 'quality' | 'sleepTimer' | 'windowDenied' }
  | { name: 'tunableChannels'; channels: Channel[] }
  | { name: 'event'; event: EpgEvent };

interface PlayerSheetState {
  sheet: PlayerSheet | null;
  openSheet(sheet: PlayerSheet): void;
}

export const PlayerSheetContext = createContext<PlayerSheetState | null>(null);

export function usePlayerSheet(): PlayerSheetState {
  const state = use(PlayerSheetContext);
  if (!state) throw new Error('usePlayerSheet was called outside PlayerSheetProvider');
  return state;
}
