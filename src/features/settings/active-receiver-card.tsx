import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconDisc } from '@/components/icon-disc';
import { StatusDot } from '@/components/status-dot';
import { TintGradient } from '@/components/tint-gradient';
import { Touchable } from '@/components/touchable';
import { useIsLargeText } from '@/components/use-is-large-text';
import { describeReceiverStatus } from '@/features/receivers/describe-receiver-status';
import { getAddress } from '@/features/receivers/receiver';
import { useActiveReceiver, useReceiverLocation } from '@/features/receivers/use-receivers';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';
import { darkColors, fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { channelTints } from '@/theme/tints';

export function ActiveReceiverCard(): ReactElement {
  const isLargeText = useIsLargeText();
  const receiver = useActiveReceiver();
  const location = useReceiverLocation(receiver?.id ?? null);
  const status = receiver && describeReceiverStatus(receiver.lastStatus, location);
  const title = receiver?.name ?? translate('settings.addReceiver');
  const detail =
    receiver && status
      ? joinDetails(status.label, getAddress(receiver, location).host)
      : translate('settings.noReceiver');

  return (
    <Touchable
      aria-label={`${translate('settings.receivers')}, ${title}, ${detail}`}
      onPress={() => router.navigate('/receivers')}
    >
      <TintGradient
        tint={channelTints[0]}
        fadeTo={darkColors.surfaceLow}
        direction="horizontal"
        style={styles.card}
      >
        <IconDisc
          icon={receiver ? 'tv-outline' : 'add'}
          size={48}
          backgroundColor={fixedColors.translucentFill}
        />
        <View style={styles.texts}>
          <AppText variant="headingSmall" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.inline}>
            {status && <StatusDot color={status.color} />}
            <AppText
              variant="detailText"
              color="textSecondary"
              numberOfLines={2}
              style={styles.detail}
            >
              {detail}
            </AppText>
          </View>
        </View>
        <View style={styles.inline}>
          {receiver && !isLargeText && (
            <AppText color="textSecondary" style={styles.linkLabel}>
              {translate('settings.receivers')}
            </AppText>
          )}
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </View>
      </TintGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.lg,
    borderRadius: radii.tinted,
  },
  texts: { flex: 1, gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detail: { flexShrink: 1 },
  linkLabel: { fontSize: 14.5 },
});
