import { createContext, use } from 'react';

import type { NowPlayingRuntime } from './now-playing-runtime';

export const NowPlayingContext = createContext<NowPlayingRuntime | null>(null);

export function useNowPlayingRuntime(): NowPlayingRuntime {
  const runtime = use(NowPlayingContext);
  if (!runtime) throw new Error('useNowPlayingRuntime was called outside NowPlayingProvider');
  return runtime;
}
