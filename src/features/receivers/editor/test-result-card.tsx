import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { IconDisc } from '@/components/icon-disc';
import { TintGradient } from '@/components/tint-gradient';
import { useIsLargeText } from '@/components/use-is-large-text';
import type { ReceiverInfo } from '@/enigma2/types';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { channelTints } from '@/theme/tints';

import type { ErrorDescription } from '../describe-receiver-error';
import type { AddressTestResult } from './address-test';
import { describeStreamPortNote, describeTestProblem } from './describe-test-result';

const DISC_SIZE = 44;
const COMPACT_DISC_SIZE = 28;
const ICON_TO_DISC_RATIO = 0.6;

const APPEARANCES = {
  success: { tint: channelTints[2], disc: darkColors.successText, icon: 'checkmark' },
  warning: { tint: channelTints[3], disc: darkColors.actionFill, icon: 'alert' },
  failure: { tint: channelTints[5], disc: darkColors.errorText, icon: 'close' },
} as const;

interface TestResultCardProps {
  result: AddressTestResult;
  /** Names the location, and is compact so that both cards fit a small phone. */
  isOneOfTwo: boolean;
  onDisableStreamEncryption(): void;
}

interface ConnectedTextProps {
  title: string;
  info: ReceiverInfo;
  isCompact: boolean;
}

function ProblemText({ title, detail }: ErrorDescription): ReactNode {
  return (
    <View style={styles.lines}>
      <AppText variant="headingSmall">{title}</AppText>
      <AppText variant="detailText">{detail}</AppText>
    </View>
  );
}

function ConnectedText({ title, info, isCompact }: ConnectedTextProps): ReactNode {
  const version = translate('receiverEditor.imageVersion', { version: info.imageVersion });
  return (
    <View style={styles.lines}>
      <AppText variant="headingSmall">{title}</AppText>
      {!isCompact && <AppText>{info.model}</AppText>}
      <AppText variant="detailText" color="textSecondary">
        {isCompact ? joinDetails(info.model, version) : version}
      </AppText>
    </View>
  );
}

export function TestResultCard({
  result,
  isOneOfTwo,
  onDisableStreamEncryption,
}: TestResultCardProps): ReactNode {
  const { info, error, location, streamPort } = result;
  const problem = describeTestProblem(result);
  const streamPortNote = describeStreamPortNote(result);
  const { tint, disc, icon } = APPEARANCES[error ? 'failure' : problem ? 'warning' : 'success'];
  const isLargeText = useIsLargeText();
  const discSize = isOneOfTwo || isLargeText ? COMPACT_DISC_SIZE : DISC_SIZE;
  const addLocation = (title: string): string =>
    isOneOfTwo ? joinDetails(translate(`receiverEditor.locations.${location}`), title) : title;

  return (
    <TintGradient
      tint={tint}
      fadeTo={darkColors.surfaceLow}
      style={[styles.card, isOneOfTwo && styles.compactCard]}
    >
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.summary, isLargeText && styles.tallSummary]}
      >
        <IconDisc
          icon={icon}
          size={discSize}
          iconSize={discSize * ICON_TO_DISC_RATIO}
          color="actionText"
          backgroundColor={disc}
        />
        <View style={styles.texts}>
          {info && (
            <ConnectedText
              title={addLocation(translate('receiverEditor.connected'))}
              info={info}
              isCompact={isOneOfTwo}
            />
          )}
          {problem && (
            <ProblemText {...problem} title={info ? problem.title : addLocation(problem.title)} />
          )}
          {streamPortNote && (
            <AppText variant="detailText" color="textSecondary">
              {streamPortNote}
            </AppText>
          )}
        </View>
      </View>
      {info && streamPort === 'plainHttpOnly' && (
        <ActionButton
          variant="outlined"
          isCompact
          label={translate('receiverEditor.streamWithoutEncryption')}
          onPress={onDisableStreamEncryption}
        />
      )}
    </TintGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.tinted },
  compactCard: { gap: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  tallSummary: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.sm },
  lines: { gap: 1 },
});
