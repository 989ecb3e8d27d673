import { Platform } from 'react-native';

import type { DiagnosticsEntry } from '@/features/diagnostics/diagnostics-log';

import { formatAppVersion } from '../app-version';

// Android passes shared text through a Binder transaction, whose buffer is 1 MB per process.
const MAX_REPORT_LENGTH = 100_000;

/** `entries` are newest first, so truncation drops the oldest. */
export function buildDiagnosticsReport(entries: readonly DiagnosticsEntry[]): string {
  const header = `${formatAppVersion()} (${Platform.OS} ${Platform.Version})`;
  const lines = entries.map(
    ({ loggedAtMs, category, message }) =>
      `${new Date(loggedAtMs).toISOString()} [${category}] ${message}`,
  );
  return [header, ...lines].join('\n').slice(0, MAX_REPORT_LENGTH);
}
