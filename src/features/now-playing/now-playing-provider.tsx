import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useDatabase } from '@/database/database-context';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { usePreference, usePreferenceStore } from '@/features/preferences/use-preference';
import { useReceiverManager } from '@/features/receivers/use-receivers';
import { useServices } from '@/services/services-context';

import { followReceiver } from './follow-receiver';
import { NowPlayingContext } from './now-playing-context';
import { createNowPlayingRuntime } from './now-playing-runtime';

/** Owns the app's one playback session. */
export function NowPlayingProvider({ children }: { children: ReactNode }): ReactNode {
  const { engines, network } = useServices();
  const dependencies = {
    engines,
    network,
    database: useDatabase(),
    queryClient: useQueryClient(),
    log: useDiagnosticsLog(),
    preferences: usePreferenceStore(),
    receiverManager: useReceiverManager(),
  };
  const [runtime] = useState(() => createNowPlayingRuntime(dependencies));
  const { store, session } = runtime;
  const { receiverManager } = dependencies;
  const audio = usePreference('audioLanguage');
  const subtitle = usePreference('subtitleLanguage');

  useEffect(() => session.setPreferredLanguages({ audio, subtitle }), [session, audio, subtitle]);
  useEffect(
    () => followReceiver(store, session, receiverManager),
    [store, session, receiverManager],
  );
  useEffect(() => store.stop, [store]);

  return <NowPlayingContext value={runtime}>{children}</NowPlayingContext>;
}
