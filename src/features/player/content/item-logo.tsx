import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/icon';
import { ChannelLogo, ChannelNameLogo } from '@/features/channels/channel-logo';
import { getLogoName } from '@/features/channels/get-logo-name';
import { getItemReceiverId, isAudioFileItem } from '@/features/now-playing/player-item';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { fixedColors } from '@/theme/colors';
import { radii } from '@/theme/metrics';

import { usePlayerContent } from './player-content';

const PICON_ASPECT_RATIO = 220 / 132;

interface ItemLogoProps {
  width: number;
  /** Draws the tinted tile behind the logo. */
  hasTile?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ItemLogo({ width, hasTile = false, style }: ItemLogoProps): ReactNode {
  const { item } = usePlayerContent();
  const activeReceiverId = useActiveReceiverId();
  const frameStyle = [{ width, height: width / PICON_ASPECT_RATIO }, style];
  const logoProps = { isBare: !hasTile, initialsSize: width / 4, style: frameStyle };

  if (item.kind === 'channel') {
    return <ChannelLogo receiverId={item.receiverId} channel={item.channel} {...logoProps} />;
  }
  if (item.kind === 'file') {
    return (
      <View style={[styles.fileIcon, frameStyle]}>
        <Icon name={isAudioFileItem(item) ? 'musical-notes' : 'film'} size={width * 0.36} />
      </View>
    );
  }
  return (
    <ChannelNameLogo
      receiverId={getItemReceiverId(item) ?? activeReceiverId}
      name={getLogoName(item.recording)}
      {...logoProps}
    />
  );
}

const styles = StyleSheet.create({
  fileIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: fixedColors.translucentFill,
  },
});
