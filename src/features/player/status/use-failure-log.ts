import { useEffect } from 'react';

import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { usePlaybackState } from '@/features/now-playing/use-now-playing';

export function useFailureLog(): void {
  const log = useDiagnosticsLog();
  const failure = usePlaybackState((state) => state.failure);
  const mode = usePlaybackState((state) => state.mode);

  useEffect(() => {
    if (!failure) return;
    const error = failure.kind === 'unresolved' ? failure.error : undefined;
    void log.write('playback', `Playback failed in mode ${mode}: ${failure.kind}`, error);
  }, [failure, mode, log]);
}
