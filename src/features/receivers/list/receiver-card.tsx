import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { StatusDot } from '@/components/status-dot';
import { Touchable } from '@/components/touchable';
import { translate } from '@/locales/translate';
import { fixedColors } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-provider';
import { createThemedStyles } from '@/theme/themed-styles';

import { describeReceiverError } from '../describe-receiver-error';
import { describeReceiverStatus } from '../describe-receiver-status';
import { getAddress, type Receiver } from '../receiver';
import { isUnreachableError } from '../receiver-status';
import { useReceiverFailure, useReceiverLocation, useReceiverManager } from '../use-receivers';

const DISC_SIZE = 44;

interface ReceiverCardProps {
  receiver: Receiver;
  onPress(): void;
  onOpenMenu(): void;
}

/** Checks the receiver once when its card appears; true meanwhile. */
function useStatusCheck(receiverId: string): boolean {
  const { checkReceiver } = useReceiverManager();
  return useQuery({
    queryKey: ['receiver-check', receiverId],
    queryFn: () => checkReceiver(receiverId).then(() => null),
  }).isFetching;
}

export function ReceiverCard({ receiver, onPress, onOpenMenu }: ReceiverCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { id, name, isActive, lastStatus } = receiver;
  const isChecking = useStatusCheck(id);
  const failure = useReceiverFailure(id);
  const location = useReceiverLocation(id);
  const { host } = getAddress(receiver, location);
  const status = isChecking
    ? { label: translate('receivers.status.checking'), color: 'textTertiary' as const }
    : describeReceiverStatus(lastStatus, location);
  const hasCause = !isChecking && failure !== null && !isUnreachableError(failure);
  const cause = hasCause ? describeReceiverError(failure).title : undefined;

  return (
    <View style={[styles.card, isActive && styles.activeCard]}>
      <Touchable
        role="radio"
        aria-checked={isActive}
        aria-label={`${name}, ${host}, ${status.label}`}
        accessibilityHint={cause}
        onPress={onPress}
        onLongPress={onOpenMenu}
        style={styles.target}
      >
        <IconDisc
          icon={isActive ? 'checkmark' : 'tv-outline'}
          size={DISC_SIZE}
          iconSize={isActive ? 26 : 21}
          color={isActive ? 'actionText' : 'textSecondary'}
          backgroundColor={isActive ? colors.actionFill : colors.surfaceHigh}
        />
        <View style={styles.texts}>
          <AppText variant="headingSmall">{name}</AppText>
          <AppText variant="detailText" color="textSecondary" numberOfLines={1}>
            {host}
          </AppText>
          <View style={styles.status}>
            <StatusDot color={status.color} />
            <AppText
              variant="detailText"
              color={status.color}
              weight="600"
              style={styles.statusText}
            >
              {status.label}
            </AppText>
          </View>
          {cause && (
            <AppText variant="detailText" color="textSecondary">
              {cause}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        color="textSecondary"
        label={translate('receivers.menuLabel', { name })}
        onPress={onOpenMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1.5,
    borderColor: fixedColors.transparent,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceLow,
  },
  activeCard: { borderColor: colors.actionFill },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusText: { flexShrink: 1 },
}));
