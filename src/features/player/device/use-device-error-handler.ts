import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';

/** Returns a rejection handler for device calls whose failure must not interrupt playback. */
export function useDeviceErrorHandler(): (error: unknown) => void {
  const log = useDiagnosticsLog();
  return (error) => void log.write('playback', 'A device service failed', error);
}
