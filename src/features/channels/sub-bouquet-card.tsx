import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { MediaCard } from '@/components/media-card';
import { TintGradient } from '@/components/tint-gradient';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';
import { getChannelTint } from '@/theme/tints';

interface SubBouquetCardProps {
  name: string;
  onPress: () => void;
}

export function SubBouquetCard({ name, onPress }: SubBouquetCardProps): ReactElement {
  const detail = translate('channels.bouquet');

  return (
    <MediaCard
      label={`${name}, ${detail}`}
      leading={
        <TintGradient tint={getChannelTint(name)} style={styles.tile}>
          <Icon name="albums-outline" size={28} />
        </TintGradient>
      }
      onPress={onPress}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="headingSmall" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="captionText" color="textTertiary">
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={16} color="textTertiary" />
      </View>
    </MediaCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
