import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { NoticeBanner } from '@/components/notice-banner';
import { useNow } from '@/components/use-now';
import { isReceiverError } from '@/enigma2/receiver-error';
import { formatDayAndTime } from '@/locales/format-date';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { describeReceiverError } from './describe-receiver-error';
import { getErrorIcon } from './get-error-icon';
import { openReceiverEditor } from './open-receiver-editor';
import type { ReadyResult } from './use-cached-receiver-query';
import { useActiveReceiverId } from './use-receivers';

interface ReceiverListBannerProps {
  result: ReadyResult<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Says why the rows below may be out of date; renders nothing while they are current. */
export function ReceiverListBanner({ result, style }: ReceiverListBannerProps): ReactNode {
  const receiverId = useActiveReceiverId();
  const nowMs = useNow();
  const { error, isOffline, fetchedAtMs, refresh, isRefreshing } = result;
  if (!error) return null;

  const { title, detail } = describeReceiverError(error);
  const listTime = translate('receivers.listTime', { time: formatDayAndTime(fetchedAtMs, nowMs) });
  const action = isReceiverError(error, 'unauthorized')
    ? { label: translate('common.edit'), onPress: () => openReceiverEditor(receiverId) }
    : { label: translate('common.retry'), onPress: refresh, isBusy: isRefreshing };

  return (
    <NoticeBanner
      icon={getErrorIcon(error)}
      title={title}
      detail={isOffline ? listTime : detail}
      action={action}
      style={[styles.banner, style]}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
