import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { CardList } from '@/components/card-list';
import { NoticeBanner } from '@/components/notice-banner';
import { SkeletonCards } from '@/components/skeleton-cards';
import { StatusPanel } from '@/components/status-panel';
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
}

function getRequestError(request: ReceiverQueryResult<unknown>): Error | null {
  return 'error' in request ? request.error : null;
}

/** The rows of one tab, or why there are none. */
export function ResultList<Row>({
  query,
  isTruncated,
  requests,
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

  return (
    <>
      {error && (
        <NoticeBanner
          icon={getErrorIcon(error)}
          {...describeReceiverError(error)}
          {...(isUnreachableError(error) && { detail: translate('search.savedOnly') })}
          action={{
            label: translate('common.retry'),
            onPress: () => failedRequests.forEach(({ refresh }) => refresh()),
            isBusy: failedRequests.some(({ isRefreshing }) => isRefreshing),
          }}
          style={styles.banner}
        />
      )}
      {listProps.data.length > 0 ? (
        <CardList
          {...listProps}
          ref={listRef}
          ListFooterComponent={
            isTruncated ? (
              <AppText variant="detailText" color="textTertiary" align="center" style={styles.note}>
                {translate('search.moreResults')}
              </AppText>
            ) : null
          }
        />
      ) : (
        <NoResults query={query} isPending={isPending} />
      )}
    </>
  );
}

function NoResults({ query, isPending }: { query: string; isPending: boolean }): ReactElement {
  if (isPending) return <SkeletonCards />;
  return (
    <StatusPanel
      icon="search-outline"
      title={translate('search.empty', { query: query.trim() })}
      message={translate('search.emptyHint')}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md },
  note: { padding: spacing.lg },
});
