import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/bottom-sheet';
import { OptionRow } from '@/components/option-row';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { useNowPlaying } from '@/features/now-playing/use-now-playing';
import { formatPosition } from '@/locales/format-duration';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';

/** Dismissing the sheet closes the Player and keeps the saved position. */
export function ResumeSheet(): ReactNode {
  const { store } = useNowPlayingRuntime();
  const { item, title } = usePlayerContent();
  const positionMs = useNowPlaying((state) => state.resumePositionMs);
  if (positionMs === null) return null;

  return (
    <BottomSheet isVisible title={title} onClose={store.stop}>
      <OptionRow
        option={{
          key: 'resume',
          icon: 'play',
          label: translate('player.resume.resumeFrom', {
            position: formatPosition(positionMs / 1000),
          }),
          onPress: () => store.play(item, positionMs),
        }}
      />
      <OptionRow
        option={{
          key: 'startOver',
          icon: 'refresh',
          label: translate('player.resume.startOver'),
          onPress: () => store.play(item),
        }}
      />
    </BottomSheet>
  );
}
