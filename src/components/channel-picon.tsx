import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import { darkColors } from '@/theme/colors';
import { getChannelTint } from '@/theme/tints';

import { getInitials } from './initials';
import { TintGradient } from './tint-gradient';

interface ChannelPiconProps {
  name: string;
  /** Without a source the initials of `name` are shown. */
  source?: Pick<ImageSource, 'uri' | 'headers' | 'cacheKey'> | null;
  isDimmed?: boolean;
  /** Omits the tile, for a surface that is already tinted. */
  isBare?: boolean;
  initialsSize?: number;
  /** The caller records the failure and then passes no `source`. */
  onError?: () => void;
  /** Sets the size. Without it the picon fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function ChannelPicon({
  name,
  source,
  isDimmed = false,
  isBare = false,
  initialsSize = 20,
  onError,
  style,
}: ChannelPiconProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.tile, isDimmed && !isBare && styles.dimmedTile, style ?? styles.stretched]}
    >
      {!isBare && !isDimmed && (
        <TintGradient tint={getChannelTint(name)} style={StyleSheet.absoluteFill} />
      )}
      {source ? (
        <Image
          testID="channel-picon-image"
          source={source}
          recyclingKey={source.uri}
          cachePolicy="memory-disk"
          contentFit="contain"
          priority="low"
          onError={onError}
          style={[isBare ? styles.bareLogo : styles.logo, isDimmed && styles.dimmedLogo]}
        />
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { fontSize: initialsSize }, isDimmed && styles.dimmedLogo]}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  stretched: { flex: 1 },
  dimmedTile: { backgroundColor: darkColors.piconBackground },
  logo: { position: 'absolute', top: '12%', right: '12%', bottom: '12%', left: '12%' },
  bareLogo: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  dimmedLogo: { opacity: 0.4 },
  initials: { color: darkColors.textPrimary, fontWeight: '800' },
});
