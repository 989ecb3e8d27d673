import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardList } from '@/components/card-list';
import { EdgeFade } from '@/components/edge-fade';
import { NoticeBanner } from '@/components/notice-banner';
import { SkeletonCards } from '@/components/skeleton-cards';
import { describeReceiverError } from '@/features/receivers/describe-receiver-error';
import { getErrorIcon } from '@/features/receivers/get-error-icon';
import { isUnreachableError } from '@/features/receivers/receiver-status';
import type { ReceiverQueryResult } from '@/features/receivers/use-cached-receiver-query';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

interface ResultListProps<Row> extends ComponentProps<typeof CardList<Row>> {
  query: string;
  data: Row[];
  /** Whether `data` leaves matches out. */
  isTruncated: boolean;
  /** The requests that can still add rows. */
  requests: ReceiverQueryResult<unknown>[];
  emptyPanel: ReactElement;
}

function getRequestError(request: ReceiverQueryResult<unknown>): Error | null {
  return 'error' in request ? request.error : null;
}

/** The rows of one tab, or why there are none. */
export function ResultList<Row>({
  query,
  isTruncated,
  requests,
  emptyPanel,
  ...listProps
}: ResultListProps<Row>): ReactElement {
  const failedRequests = requests.filter((request) => getRequestError(request) !== null);
  const error = failedRequests[0] && getRequestError(failedRequests[0]);
  const isPending =
    !isUnreachableError(error) && requests.some(({ status }) => status === 'loading');
  const listRef = useRef<FlashListRef<Row>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const hasRows = listProps.data.length > 0;
  const banner = error ? (
    <NoticeBanner
      icon={getErrorIcon(error)}
      {...describeReceiverError(error)}
      {...(isUnreachableError(error) && { detail: translate('search.savedOnly') })}
      action={{
        label: translate('common.retry'),
        onPress: () => failedRequests.forEach(({ refresh }) => refresh()),
        isBusy: failedRequests.some(({ isRefreshing }) => isRefreshing),
      }}
      style={hasRows ? styles.bannerInList : styles.bannerAbovePanel}
    />
  ) : null;

  if (!hasRows) {
    return (
      <>
        {banner}
        {isPending ? <SkeletonCards /> : emptyPanel}
      </>
    );
  }
  return (
    <View style={styles.list}>
      <CardList
        {...listProps}
        ref={listRef}
        // The banner scrolls with the rows, because the keyboard leaves them little room.
        ListHeaderComponent={banner}
        ListFooterComponent={
          isTruncated ? (
            <AppText variant="detailText" color="textTertiary" align="center" style={styles.note}>
              {translate('search.moreResults')}
            </AppText>
          ) : null
        }
        bottomPadding={spacing.md}
      />
      <EdgeFade edge="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  bannerInList: { marginBottom: spacing.sm },
  bannerAbovePanel: { marginHorizontal: spacing.md, marginTop: spacing.md },
  note: { padding: spacing.lg },
});
