import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useNowPlayingRuntime } from '@/features/now-playing/now-playing-context';
import { usePreference } from '@/features/preferences/use-preference';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { getHitSlop, radii } from '@/theme/metrics';

export function SeekStepButton({
  isForward,
  size,
}: {
  isForward: boolean;
  size: number;
}): ReactNode {
  const { session } = useNowPlayingRuntime();
  const stepSec = usePreference('seekStepSec');
  const labelKey = isForward ? 'player.controls.seekForward' : 'player.controls.seekBackward';

  return (
    <Touchable
      aria-label={translate(labelKey, { seconds: stepSec })}
      hitSlop={getHitSlop(size)}
      onPress={() => session.seekBy((isForward ? stepSec : -stepSec) * 1000)}
      style={[styles.disc, { width: size, height: size }]}
    >
      {/* The glyph's circle lies below its centre. */}
      <Icon
        name="refresh-outline"
        size={size * 0.82}
        style={[styles.arrow, { marginTop: size * -0.12 }, !isForward && styles.mirrored]}
      />
      <AppText
        variant="captionText"
        weight="700"
        allowFontScaling={false}
        style={{ fontSize: size * 0.22, lineHeight: size * 0.26, marginTop: size * 0.1 }}
      >
        {stepSec}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: fixedColors.scrim,
  },
  arrow: { position: 'absolute' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
