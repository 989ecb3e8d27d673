import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/action-button';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { TintGradient } from '@/components/tint-gradient';
import { translate } from '@/locales/translate';
import { darkColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { channelTints } from '@/theme/tints';

import { describeReceiverError, type ErrorDescription } from '../describe-receiver-error';
import { isUnreachableError } from '../receiver-status';
import type { AddressTestResult } from './address-test';
import { describeStreamPortProblem } from './describe-test-result';

const DISC_SIZE = 44;

const APPEARANCES = {
  success: { tint: channelTints[2], disc: darkColors.successText, icon: 'checkmark' },
  warning: { tint: channelTints[3], disc: darkColors.actionFill, icon: 'alert' },
  failure: { tint: channelTints[5], disc: darkColors.errorText, icon: 'close' },
} as const;

interface TestResultCardProps {
  result: AddressTestResult;
  showsLocation: boolean;
  onDisableStreamEncryption(): void;
}

function ProblemText({ title, detail }: ErrorDescription): ReactNode {
  return (
    <View style={styles.lines}>
      <AppText variant="headingSmall">{title}</AppText>
      <AppText variant="detailText">{detail}</AppText>
    </View>
  );
}

export function TestResultCard({
  result,
  showsLocation,
  onDisableStreamEncryption,
}: TestResultCardProps): ReactNode {
  const { info, error, location, streamPort } = result;
  const isHostSilent = streamPort === 'unreachable' && isUnreachableError(error);
  const streamProblem = isHostSilent ? null : describeStreamPortProblem(result);
  const { tint, disc, icon } =
    APPEARANCES[error ? 'failure' : streamProblem ? 'warning' : 'success'];

  return (
    <TintGradient tint={tint} fadeTo={darkColors.surfaceLow} style={styles.card}>
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <View style={[styles.disc, { backgroundColor: disc }]}>
          <Icon name={icon} size={26} color="actionText" />
        </View>
        <View style={styles.texts}>
          {showsLocation && (
            <AppText variant="groupLabel" color="textSecondary">
              {translate(`receiverEditor.locations.${location}`)}
            </AppText>
          )}
          {info ? (
            <View style={styles.lines}>
              <AppText variant="headingSmall">{translate('receiverEditor.connected')}</AppText>
              <AppText>{info.model}</AppText>
              <AppText variant="detailText" color="textSecondary">
                {translate('receiverEditor.imageVersion', { version: info.imageVersion })}
              </AppText>
            </View>
          ) : (
            <ProblemText {...describeReceiverError(error)} />
          )}
          {streamProblem && <ProblemText {...streamProblem} />}
          {error && streamPort === 'ok' && (
            <AppText variant="detailText" color="textSecondary">
              {translate('receiverEditor.onlyWebPortFailed')}
            </AppText>
          )}
        </View>
      </View>
      {streamPort === 'plainHttpOnly' && (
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
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1, gap: spacing.sm },
  lines: { gap: 1 },
});
