import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { TintGradient } from '@/components/tint-gradient';
import { Touchable } from '@/components/touchable';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { formatMinutesLeft } from '@/locales/format-duration';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';
import type { SavedPosition } from '@/playback/playback-state';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { getChannelTint } from '@/theme/tints';

import { usePlayRecording } from './use-play-recording';

interface ContinueWatchingCardProps {
  receiverId: string;
  recording: Recording;
  position: SavedPosition;
}

export function ContinueWatchingCard({
  receiverId,
  recording,
  position: { positionMs, durationMs },
}: ContinueWatchingCardProps): ReactElement {
  const playRecording = usePlayRecording(receiverId, recording);
  const logoName = recording.channelName ?? recording.title;
  const hasDuration = durationMs > 0;
  const timeLeft = hasDuration ? formatMinutesLeft((durationMs - positionMs) / 1000) : null;

  return (
    <Touchable
      aria-label={joinDetails(
        translate('recordings.continue', { title: recording.title }),
        timeLeft,
      )}
      onPress={() => playRecording('resume')}
    >
      <TintGradient tint={getChannelTint(logoName)} style={styles.card}>
        <View style={styles.topLine}>
          <ChannelNameLogo receiverId={receiverId} name={logoName} isBare style={styles.logo} />
          <View style={styles.playDisc}>
            <Icon name="play" size={16} />
          </View>
        </View>
        <AppText variant="headingMedium" numberOfLines={1}>
          {recording.title}
        </AppText>
        <AppText variant="detailText" color="textSecondary" numberOfLines={1}>
          {joinDetails(timeLeft, recording.channelName)}
        </AppText>
        {hasDuration && (
          <ProgressBar progress={positionMs / durationMs} isOnTint style={styles.progress} />
        )}
      </TintGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, width: 232, minHeight: 144, padding: 14, borderRadius: radii.tinted },
  topLine: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  logo: { width: 84, height: 48, marginTop: -spacing.sm, marginLeft: -spacing.xs },
  playDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.round,
    backgroundColor: fixedColors.translucentFill,
  },
  progress: { marginTop: 10 },
});
