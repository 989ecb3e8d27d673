import { createContext, use } from 'react';

import type { DiagnosticsLog } from './diagnostics-log';

export const DiagnosticsLogContext = createContext<DiagnosticsLog | null>(null);

export function useDiagnosticsLog(): DiagnosticsLog {
  const log = use(DiagnosticsLogContext);
  if (!log) throw new Error('useDiagnosticsLog was called outside DiagnosticsLogContext');
  return log;
}
