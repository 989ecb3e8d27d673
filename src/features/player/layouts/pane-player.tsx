import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { TintGradient } from '@/components/tint-gradient';
import { usePaneFrame } from '@/features/now-playing/use-pane-frame';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { UpNext } from '../content/up-next';
import { InlineVideo } from '../video/inline-video';
import { ItemDetails } from './item-details';
import { getVideoHeight } from './player-layout';
import { RadioPlayer } from './radio-player';

/** The Player beside a tab's list. */
export function PanePlayer({ isRadio }: { isRadio: boolean }): ReactNode {
  const { tint } = usePlayerContent();
  const pane = usePaneFrame();
  if (!pane) return null;
  const { x: left, y: top, width, height } = pane;

  if (isRadio) {
    return (
      <View style={[styles.radio, { left, top, width, height }]}>
        <RadioPlayer area={pane} />
      </View>
    );
  }

  const videoHeight = getVideoHeight(pane);
  return (
    <>
      <InlineVideo layout="pane" />
      <TintGradient
        tint={tint}
        fadeTo={darkColors.surfaceLow}
        direction="vertical"
        style={[
          styles.details,
          { left, top: top + videoHeight, width, height: height - videoHeight },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.detailsContent}>
          <ItemDetails width={width} />
          <UpNext />
        </ScrollView>
      </TintGradient>
    </>
  );
}

const styles = StyleSheet.create({
  radio: { position: 'absolute', overflow: 'hidden', borderRadius: radii.sheet },
  details: {
    position: 'absolute',
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  detailsContent: { gap: spacing.lg, paddingHorizontal: spacing.xxl, paddingVertical: spacing.lg },
});
