import { playImpactHaptic } from '@/components/haptics';
import { useToast } from '@/components/toast';
import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { getLogoName } from '@/features/channels/get-logo-name';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { usePreferenceStore } from '@/features/preferences/use-preference';
import type { PaywallPreview } from '@/features/premium/premium-context';
import { useRequirePremium } from '@/features/premium/use-require-premium';
import { formatDuration } from '@/locales/format-duration';
import { formatSize } from '@/locales/format-size';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';
import { useServices } from '@/services/services-context';

import { describeQueuedDownload } from './describe-download';
import type { Download } from './download';
import { useDownloadsContext } from './use-downloads';

function createPaywallPreview(receiverId: string, recording: Recording): PaywallPreview {
  const { title, durationSec, sizeBytes } = recording;
  const channelName = getLogoName(recording);
  return {
    title,
    channelName,
    detail: joinDetails(
      durationSec === null ? null : formatDuration(durationSec),
      sizeBytes === null ? null : formatSize(sizeBytes),
    ),
    logo: <ChannelNameLogo receiverId={receiverId} name={channelName} isBare />,
  };
}

/**
 * Returns a function that queues a recording, behind the Paywall, and tells the user the result.
 * It resumes a paused or failed download of that recording instead of adding a second one.
 */
export function useStartDownload(): (receiverId: string, recording: Recording) => void {
  const { queue, showStorageShortage } = useDownloadsContext();
  const { notifications } = useServices();
  const preferences = usePreferenceStore();
  const requirePremium = useRequirePremium();
  const showToast = useToast();
  const log = useDiagnosticsLog();

  function confirmDownload({ id, recordingKey }: Download): void {
    queue.resume(id);
    playImpactHaptic();
    showToast(describeQueuedDownload(queue.findByRecordingKey(recordingKey)), 'arrow-down-circle');
  }

  async function enqueueRecording(receiverId: string, recording: Recording): Promise<void> {
    const result = await queue.enqueue(receiverId, recording);
    if (result.outcome === 'notEnoughStorage') return showStorageShortage(result);
    confirmDownload(result.download);
    if (!preferences.get('downloadNotification')) return;
    await notifications
      .requestPermission()
      .catch((error: unknown) => log.write('download', 'The permission request failed', error));
  }

  function reportFailure(error: unknown): void {
    void log.write('download', 'Queueing a download failed', error);
    showToast(translate('downloads.startFailed'), 'alert-circle');
  }

  return (receiverId, recording) => {
    const download = queue.findByRecordingKey(getRecordingKey(receiverId, recording.filePath));
    if (download) return confirmDownload(download);
    void requirePremium(
      () => void enqueueRecording(receiverId, recording).catch(reportFailure),
      createPaywallPreview(receiverId, recording),
    );
  };
}
