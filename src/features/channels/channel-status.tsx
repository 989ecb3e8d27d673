import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon } from '@/components/icon';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

export type ChannelStatus = 'playing' | 'tunerBusy' | 'unsupported';

interface ChannelStatusLabelProps {
  status: ChannelStatus | null;
  /** Shown when there is no status. */
  timeLeft: string | null;
}

export function describeChannelStatus(status: ChannelStatus): string {
  return translate(`channels.status.${status}`);
}

export function ChannelStatusLabel({
  status,
  timeLeft,
}: ChannelStatusLabelProps): ReactElement | null {
  if (status === 'playing') {
    return (
      <View style={styles.playing}>
        <Icon name="stats-chart" size={12} color="actionFill" />
        <AppText variant="detailText" weight="600" color="actionFill">
          {describeChannelStatus(status)}
        </AppText>
      </View>
    );
  }
  if (status !== null) {
    const icon = status === 'tunerBusy' ? 'lock-closed' : 'tv-outline';
    return <Badge label={describeChannelStatus(status)} icon={icon} />;
  }
  if (timeLeft === null) return null;
  return (
    <AppText variant="captionText" color="textTertiary">
      {timeLeft}
    </AppText>
  );
}

const styles = StyleSheet.create({
  playing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
