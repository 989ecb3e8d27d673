import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { BottomSheet } from '@/components/bottom-sheet';
import { OptionRow } from '@/components/option-row';
import { useNow } from '@/components/use-now';
import { joinDescriptions } from '@/enigma2/join-descriptions';
import { getRecordingKey } from '@/enigma2/recording-paths';
import type { Recording } from '@/enigma2/types';
import { ChannelNameLogo } from '@/features/channels/channel-logo';
import { getLogoName } from '@/features/channels/get-logo-name';
import { LogoHeading } from '@/features/channels/logo-heading';
import { useDownload } from '@/features/downloads/use-downloads';
import { useStartDownload } from '@/features/downloads/use-start-download';
import { useEntitlement } from '@/features/premium/use-entitlement';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';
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
  const styles = useStyles();
  const nowMs = useNow();
  const download = useDownload(getRecordingKey(receiverId, recording.filePath));
  const isPremium = useEntitlement()?.premium ?? false;
  const playRecording = usePlayRecording(receiverId, recording);
  const startDownload = useStartDownload();
  const facts = [describeChannelAndDuration(recording), describeDayAndSize(recording, nowMs)];
  const description = joinDescriptions(recording);

  return (
    <BottomSheet isVisible onClose={onClose}>
      <View style={styles.summary}>
        <LogoHeading
          logo={<ChannelNameLogo receiverId={receiverId} name={getLogoName(recording)} />}
        >
          <AppText role="heading" variant="headingMedium">
            {recording.title}
          </AppText>
          <AppText variant="detailText" color="textSecondary">
            {facts.filter(Boolean).join('\n')}
          </AppText>
        </LogoHeading>
      </View>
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
      {description !== '' && (
        <View style={styles.description}>
          <AppText color="textSecondary">{description}</AppText>
        </View>
      )}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  description: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.separatorLine },
}));
