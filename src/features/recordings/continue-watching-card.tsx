import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ProgressBar } from '@/components/progress-bar';
import { TintGradient } from '@/components/tint-gradient';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { getLogoName } from '@/features/channels/get-logo-name';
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
  const isLargeText = useIsLargeText();
  const lineCount = isLargeText ? 2 : 1;
  const logoName = getLogoName(recording);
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
      <TintGradient
        tint={getChannelTint(logoName)}
        style={[styles.card, isLargeText && styles.wideCard]}
      >
        <View style={styles.topLine}>
          <ChannelNameLogo receiverId={receiverId} name={logoName} isBare style={styles.logo} />
          <View style={styles.playDisc}>
            <Icon name="play" size={16} />
          </View>
        </View>
        <AppText variant="headingMedium" numberOfLines={lineCount}>
          {recording.title}
        </AppText>
        <AppText
          variant="detailText"
          color="textSecondary"
          numberOfLines={lineCount}
          style={styles.detail}
        >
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
  wideCard: { width: 300 },
  topLine: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  logo: { width: 76, height: 44, marginTop: -spacing.xs, marginLeft: -spacing.xs },
  playDisc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.round,
    backgroundColor: fixedColors.translucentFill,
  },
  detail: { marginTop: 2 },
  progress: { marginTop: 10 },
});
