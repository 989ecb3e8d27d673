import { router } from 'expo-router';

import { useDatabase } from '@/database/database-context';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { isResumable } from '@/playback/resume-position';
import { useServices } from '@/services/services-context';

import { useNowPlayingRuntime } from './now-playing-context';
import {
  getItemKey,
  type ChannelItem,
  type DownloadItem,
  type RecordingItem,
  type SeekableItem,
} from './player-item';
import { findSavedPosition } from './saved-positions';

/** What to do with a resumable position: show the resume sheet, or continue from it at once. */
export type ResumePolicy = 'ask' | 'resume';

interface PlayerActions {
  playChannel(item: Omit<ChannelItem, 'kind'>): void;
  playRecording(item: Omit<RecordingItem, 'kind'>, resumePolicy?: ResumePolicy): Promise<void>;
  playDownload(item: Omit<DownloadItem, 'kind'>, resumePolicy?: ResumePolicy): Promise<void>;
  pickLocalFile(): Promise<void>;
  /** Opens the Player route for the current item. */
  expandPlayer(): void;
}

/** None of the actions rejects. */
export function usePlayerActions(): PlayerActions {
  const { store } = useNowPlayingRuntime();
  const { filePicker } = useServices();
  const database = useDatabase();
  const log = useDiagnosticsLog();

  function expandPlayer(): void {
    if (store.getState().isExpanded) return;
    store.expand();
    router.push('/player');
  }

  function showPlayer(): void {
    if (store.getState().paneCount > 0) store.setWindowMode('off');
    else expandPlayer();
  }

  function logFailure(message: string, error: unknown): null {
    void log.write('playback', message, error);
    return null;
  }

  async function playSeekable(item: SeekableItem, resumePolicy?: ResumePolicy): Promise<void> {
    const position = await findSavedPosition(database, getItemKey(item)).catch((error: unknown) =>
      logFailure('Reading the saved position failed', error),
    );
    if (!position || !isResumable(position)) store.play(item);
    else if (resumePolicy === 'resume') store.play(item, position.positionMs);
    else store.offerResume(item, position.positionMs);
    showPlayer();
  }

  return {
    playChannel(item) {
      store.play({ ...item, kind: 'channel' });
      showPlayer();
    },
    playRecording: (item, policy) => playSeekable({ ...item, kind: 'recording' }, policy),
    playDownload: (item, policy) => playSeekable({ ...item, kind: 'download' }, policy),
    async pickLocalFile() {
      const file = await filePicker
        .pickMediaFile()
        .catch((error: unknown) => logFailure('The file picker failed', error));
      if (file) await playSeekable({ kind: 'file', file });
    },
    expandPlayer,
  };
}
