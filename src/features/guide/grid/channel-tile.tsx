import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ChannelPicon } from '@/components/channel-picon';
import type { Channel } from '@/enigma2/types';
import { useChannelPicon } from '@/features/channels/use-channel-picon';
import { DarkTheme } from '@/theme/theme-provider';

interface ChannelTileProps {
  receiverId: string;
  channel: Channel;
  isDimmed: boolean;
}

/** Adds the name to a channel's initials, because nothing else in its row identifies it. */
export function ChannelTile({ receiverId, channel, isDimmed }: ChannelTileProps): ReactElement {
  const { source, reportFailure } = useChannelPicon(receiverId, channel);

  return (
    <>
      <ChannelPicon
        name={channel.name}
        source={source}
        isDimmed={isDimmed}
        initialsSize={17}
        onError={reportFailure}
        style={[styles.picon, !source && styles.piconAboveName]}
      />
      {!source && (
        <DarkTheme>
          <View style={styles.nameArea}>
            <AppText
              color={isDimmed ? 'textTertiary' : 'textPrimary'}
              align="center"
              numberOfLines={2}
              allowFontScaling={false}
              style={styles.name}
            >
              {channel.name}
            </AppText>
          </View>
        </DarkTheme>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picon: { flex: 1 },
  piconAboveName: { paddingBottom: 20 },
  nameArea: { position: 'absolute', top: '50%', right: 2, left: 2 },
  name: { fontSize: 11, lineHeight: 13 },
});
