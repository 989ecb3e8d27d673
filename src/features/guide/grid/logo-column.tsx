import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/touchable';
import type { Channel } from '@/enigma2/types';
import { radii } from '@/theme/metrics';

import { ChannelTile } from './channel-tile';
import { CELL_GAP, LOGO_COLUMN_WIDTH, LOGO_MARGIN, LOGO_WIDTH } from './grid-metrics';
import type { MountedRow } from './mounted-rows';

interface LogoColumnProps {
  receiverId: string;
  rows: MountedRow[];
  rowHeight: number;
  isDimmed: boolean;
  onChannelPress: (channel: Channel) => void;
}

/**
 * Hidden from screen readers, which would visit every logo before the first cell. A cell's label
 * names its channel, and its details have Watch.
 */
export function LogoColumn({
  receiverId,
  rows,
  rowHeight,
  isDimmed,
  onChannelPress,
}: LogoColumnProps): ReactElement {
  return (
    <View aria-hidden style={styles.column}>
      {rows.map(({ channel, top }) => (
        <Touchable
          key={channel.position}
          aria-label={channel.name}
          onPress={() => onChannelPress(channel)}
          style={[styles.logo, { top, height: rowHeight - CELL_GAP }]}
        >
          <ChannelTile receiverId={receiverId} channel={channel} isDimmed={isDimmed} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: LOGO_COLUMN_WIDTH },
  logo: {
    position: 'absolute',
    left: LOGO_MARGIN,
    width: LOGO_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.cell,
  },
});
