import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import { useDownload } from '@/features/downloads/use-downloads';
import { usePlayDownload } from '@/features/downloads/use-play-download';
import { usePlayerActions, type ResumePolicy } from '@/features/now-playing/use-player-actions';

/** Returns a function that plays `recording`, from the device when it is downloaded. */
export function usePlayRecording(
  receiverId: string,
  recording: Recording,
): (resumePolicy?: ResumePolicy) => void {
  const download = useDownload(getRecordingKey(receiverId, recording.filePath));
  const playDownload = usePlayDownload();
  const { playRecording } = usePlayerActions();

  return (resumePolicy) => {
    if (download?.state === 'done') playDownload(download, resumePolicy);
    else playRecording({ receiverId, recording }, resumePolicy);
  };
}
