import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { OptionRow } from '@/components/option-row';
import { useNow } from '@/components/use-now';
import { joinDescriptions } from '@/enigma2/join-descriptions';
import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { useDownload } from '@/features/downloads/use-downloads';
import { useStartDownload } from '@/features/downloads/use-start-download';
import { useEntitlement } from '@/features/premium/use-entitlement';
import { translate } from '@/locales/translate';
import { radii, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/themed-styles';

import { describeChannelAndDuration, describeDayAndSize } from './describe-recording';
import { usePlayRecording } from './use-play-recording';

interface RecordingMenuProps {
  receiverId: string;
  recording: Recording;
  onClose: () => void;
}

/** A recording's actions and details. The actions come first, as a description can be long. */
export function RecordingMenu({
  receiverId,
  recording,
  onClose,
}: RecordingMenuProps): ReactElement {
  const download = useDownload(getRecordingKey(receiverId, recording.filePath));
  const isPremium = useEntitlement()?.premium ?? false;
  const playRecording = usePlayRecording(receiverId, recording);
  const startDownload = useStartDownload();

  return (
    <BottomSheet isVisible onClose={onClose}>
      <RecordingSummary receiverId={receiverId} recording={recording} />
      <OptionRow
        option={{
          key: 'play',
          icon: 'play-outline',
          label: translate('recordings.play'),
          onPress() {
            onClose();
            playRecording();
          },
        }}
      />
      {download?.state !== 'done' && (
        <OptionRow
          option={{
            key: 'download',
            icon: 'arrow-down-circle-outline',
            label: translate('recordings.download'),
            detail: isPremium ? undefined : translate('recordings.needsPremium'),
            trailingIcon: isPremium ? undefined : 'lock-closed',
            onPress() {
              onClose();
              startDownload(receiverId, recording);
            },
          }}
        />
      )}
      <RecordingDescription recording={recording} />
    </BottomSheet>
  );
}

function RecordingSummary({
  receiverId,
  recording,
}: Omit<RecordingMenuProps, 'onClose'>): ReactElement {
  const nowMs = useNow();
  const facts = [describeChannelAndDuration(recording), describeDayAndSize(recording, nowMs)];

  return (
    <View style={styles.summary}>
      <ChannelNameLogo
        receiverId={receiverId}
        name={recording.channelName ?? recording.title}
        style={styles.logo}
      />
      <View style={styles.summaryText}>
        <AppText role="heading" variant="headingMedium">
          {recording.title}
        </AppText>
        <AppText variant="detailText" color="textSecondary">
          {facts.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </View>
  );
}

function RecordingDescription({ recording }: { recording: Recording }): ReactElement | null {
  const { description } = useStyles();
  const text = joinDescriptions(recording);
  if (text === '') return null;

  return (
    <View style={description}>
      <AppText color="textSecondary">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  logo: { width: 96, height: 64, borderRadius: radii.card },
  summaryText: { flex: 1, gap: 2 },
});

const useStyles = createThemedStyles((colors) => ({
  description: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.separatorLine },
}));
