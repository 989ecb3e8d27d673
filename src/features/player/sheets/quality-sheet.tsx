import type { ReactNode } from 'react';

import type { SheetProps } from '@/components/bottom-sheet';
import { OptionSheet } from '@/components/option-sheet';
import type { StreamQuality } from '@/enigma2/types';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { translate } from '@/locales/translate';

import { useStreamQuality } from './use-stream-quality';

const QUALITIES: StreamQuality[] = ['original', 'high', 'medium', 'low'];

export function QualitySheet(props: SheetProps): ReactNode {
  const { store } = useNowPlayingRuntime();
  const currentQuality = useStreamQuality();
  const options = QUALITIES.map((quality) => ({
    key: quality,
    label: translate(`player.quality.${quality}`),
    detail: translate(`player.quality.${quality}Detail`),
    isSelected: quality === currentQuality,
    onPress() {
      if (quality !== currentQuality) store.selectQuality(quality);
    },
  }));

  return <OptionSheet {...props} title={translate('player.quality.title')} options={options} />;
}
