import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupHeader } from '@/components/group-header';
import { TintGradient } from '@/components/tint-gradient';
import { fixedColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { usePlayerContent } from '../content/player-content';
import { InlineVideo } from '../video/inline-video';
import { usePortraitVideoHeight } from '../video/use-portrait-video-height';
import { BouquetChannels } from './bouquet-channels';
import { ItemDetails } from './item-details';

const MIN_LIST_HEIGHT = 140;

export function PortraitPlayer(): ReactNode {
  const { tint, live } = usePlayerContent();
  const { width } = useWindowDimensions();
  const videoHeight = usePortraitVideoHeight();
  const insets = useSafeAreaInsets();

  return (
    <>
      <InlineVideo layout="portrait" />
      <View style={[styles.body, { top: insets.top + videoHeight }]}>
        <TintGradient
          tint={tint}
          fadeTo={fixedColors.black}
          direction="vertical"
          style={styles.details}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={[
              styles.detailsContent,
              !live?.item.bouquet && { paddingBottom: insets.bottom + spacing.lg },
            ]}
          >
            <ItemDetails width={width} />
          </ScrollView>
        </TintGradient>
        {live?.item.bouquet && (
          <View style={styles.list}>
            <GroupHeader title={live.item.bouquet.name} style={styles.listHeader} />
            <BouquetChannels receiverId={live.item.receiverId} bouquet={live.item.bouquet} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  details: { flexShrink: 1 },
  detailsContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  list: { flex: 1, minHeight: MIN_LIST_HEIGHT },
  listHeader: { paddingHorizontal: spacing.lg },
});
