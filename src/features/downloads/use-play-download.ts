import { usePlayerActions, type ResumePolicy } from '@/features/now-playing/use-player-actions';
import { useServices } from '@/services/services-context';

import type { Download } from './download';
import { getPartFileName } from './queue/download-files';

/** Returns a function that plays a finished download from the device. */
export function usePlayDownload(): (download: Download, resumePolicy?: ResumePolicy) => void {
  const { downloadStorage } = useServices();
  const { playDownload } = usePlayerActions();

  return (download, resumePolicy) => {
    const { recordingKey, recording } = download;
    const parts = download.parts.map(({ sizeBytes }, index) => ({
      uri: downloadStorage.getFileUri(getPartFileName(download, index)),
      sizeBytes,
    }));
    void playDownload({ recordingKey, recording, parts }, resumePolicy);
  };
}
