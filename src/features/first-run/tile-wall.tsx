import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { TintGradient } from '@/components/tint-gradient';
import { withOpacity } from '@/theme/colors';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { channelTints } from '@/theme/tints';

const TILE_WIDTH = 124;
const TILE_HEIGHT = 82;
const TILE_GAP = 10;
const ROTATION_DEGREES = 9;
const ICONS: readonly IconName[] = [
  'football',
  'planet',
  'newspaper',
  'musical-notes',
  'film',
  'leaf',
  'radio',
  'restaurant',
  'boat',
  'mic',
  'trophy',
  'happy',
  'earth',
  'videocam',
  'headset',
  'paw',
  'book',
];

function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_value, index) => index);
}

function Tile({ rowIndex, columnIndex }: { rowIndex: number; columnIndex: number }): ReactNode {
  // The strides keep neighbours apart in tint and icon.
  const tint = channelTints[(rowIndex * 3 + columnIndex * 2 + 5) % channelTints.length];
  const icon = ICONS[(rowIndex * 4 + columnIndex) % ICONS.length];
  if (!tint || !icon) return null;
  return (
    <TintGradient tint={tint} style={styles.tile}>
      <Icon name={icon} size={36} style={styles.icon} />
    </TintGradient>
  );
}

/** Decoration that fills its parent and fades into the screen at the top and the bottom. */
export function TileWall(): ReactNode {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const overhang = width * Math.tan((ROTATION_DEGREES * Math.PI) / 180);
  const columnCount = Math.ceil(width / (TILE_WIDTH + TILE_GAP)) + 2;
  const rowCount = Math.ceil((height * 0.7 + overhang) / (TILE_HEIGHT + TILE_GAP));
  const opaque = colors.screenBackground;
  const clear = withOpacity(opaque, 0);

  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.clip}>
        <View style={styles.wall}>
          {listIndexes(rowCount).map((rowIndex) => (
            <View key={rowIndex} style={[styles.row, rowIndex % 2 === 1 && styles.shiftedRow]}>
              {listIndexes(columnCount).map((columnIndex) => (
                <Tile key={columnIndex} rowIndex={rowIndex} columnIndex={columnIndex} />
              ))}
            </View>
          ))}
        </View>
      </View>
      <LinearGradient colors={[clear, opaque]} locations={[0.58, 0.98]} style={styles.bottomFade} />
      <LinearGradient colors={[opaque, clear]} style={styles.topFade} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  clip: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  wall: { position: 'absolute', gap: TILE_GAP, transform: [{ rotate: `-${ROTATION_DEGREES}deg` }] },
  // Overlaps the edge, where a fractional height would leave a line of tiles.
  bottomFade: { position: 'absolute', top: 0, right: 0, bottom: -1, left: 0 },
  topFade: { position: 'absolute', top: 0, right: 0, left: 0, height: TILE_HEIGHT },
  row: { flexDirection: 'row', gap: TILE_GAP },
  shiftedRow: { transform: [{ translateX: TILE_WIDTH / 3 }] },
  tile: {
    width: TILE_WIDTH,
    height: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tinted,
  },
  icon: { opacity: 0.88 },
});
