import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardStrip } from '@/components/card-strip';
import { GroupHeader } from '@/components/group-header';
import { MEDIA_CARD_TILE_WIDTH } from '@/components/media-card';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { BouquetKind } from '@/enigma2/types';
import { useIsReceiverOffline } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import type { BouquetChannel } from './bouquet-channel';
import { ChannelLogo } from './channel-logo';
import { useRecentlyWatched } from './use-recently-watched';

interface RecentChannelsProps {
  receiverId: string;
  kind: BouquetKind;
  onChannelPress: (entry: BouquetChannel) => void;
}

export function RecentChannels({
  receiverId,
  kind,
  onChannelPress,
}: RecentChannelsProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const entries = useRecentlyWatched(receiverId, kind);
  const isOffline = useIsReceiverOffline(receiverId);
  if (entries.length === 0) return null;

  return (
    <View style={styles.section}>
      <GroupHeader title={translate(`channels.recentlyWatched.${kind}`)} style={styles.header} />
      <CardStrip>
        {entries.map((entry) => (
          <Touchable
            key={entry.channel.serviceKey}
            aria-label={translate('channels.playAgain', { name: entry.channel.name })}
            onPress={() => onChannelPress(entry)}
            style={[styles.tile, isLargeText && styles.wideTile]}
          >
            <ChannelLogo
              receiverId={receiverId}
              channel={entry.channel}
              isDimmed={isOffline}
              style={styles.logo}
            />
            <AppText variant="captionText" color="textSecondary" align="center" numberOfLines={1}>
              {entry.channel.name}
            </AppText>
          </Touchable>
        ))}
      </CardStrip>
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { paddingBottom: spacing.md },
  header: { paddingTop: 0 },
  tile: { width: MEDIA_CARD_TILE_WIDTH, gap: spacing.xs },
  wideTile: { width: 160 },
  logo: { height: 58, borderRadius: radii.card },
  divider: {
    height: 1,
    marginTop: spacing.sm,
    marginHorizontal: spacing.xs,
    backgroundColor: colors.separatorLine,
  },
}));
