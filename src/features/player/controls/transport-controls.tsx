import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { translate } from '@/locales/translate';

import { usePlayerContent } from '../content/player-content';
import { PlayPauseButton } from './play-pause-button';
import { SeekStepButton } from './seek-step-button';

export const TRANSPORT_SIZES = {
  compact: { playSize: 60, sideSize: 44, gap: 28 },
  regular: { playSize: 72, sideSize: 52, gap: 52 },
  radio: { playSize: 76, sideSize: 56, gap: 32 },
};

/** Play and pause between previous and next channel, or between the seek steps. */
export function TransportControls({
  variant,
}: {
  variant: keyof typeof TRANSPORT_SIZES;
}): ReactNode {
  const { live } = usePlayerContent();
  const { playSize, sideSize, gap } = TRANSPORT_SIZES[variant];
  const isRadio = variant === 'radio';

  function renderSideButton(isForward: boolean): ReactNode {
    if (!live) return <SeekStepButton isForward={isForward} size={sideSize} />;
    const { zap } = live;
    return (
      zap && (
        <IconButton
          icon={isForward ? 'play-skip-forward' : 'play-skip-back'}
          label={translate(
            isForward ? 'player.controls.nextChannel' : 'player.controls.previousChannel',
          )}
          variant={isRadio ? 'plain' : 'scrim'}
          size={sideSize}
          onPress={() => zap(isForward ? 'next' : 'previous')}
        />
      )
    );
  }

  return (
    <View style={[styles.row, { gap }]}>
      {renderSideButton(false)}
      <PlayPauseButton size={playSize} variant={isRadio ? 'filled' : 'scrim'} />
      {renderSideButton(true)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
