import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Share, StyleSheet } from 'react-native';

import { ContentColumn } from '@/components/content-column';
import { IconButton } from '@/components/icon-button';
import { ALL_EDGES, Screen } from '@/components/screen';
import { StackHeader } from '@/components/stack-header';
import { StatusPanel } from '@/components/status-panel';
import { useToast } from '@/components/toast';
import type { DiagnosticsEntry } from '@/features/diagnostics/diagnostics-log';
import { useDiagnosticsLog } from '@/features/diagnostics/use-diagnostics-log';
import { translate } from '@/locales/translate';

import { DiagnosticsEntryList } from './diagnostics-entry-list';
import { buildDiagnosticsReport } from './diagnostics-report';

export function DiagnosticsScreen(): ReactElement {
  const log = useDiagnosticsLog();
  const showToast = useToast();
  // `gcTime: 0` keeps an erased log from showing again.
  const query = useQuery({
    queryKey: ['diagnostics'],
    queryFn: () => log.listEntries(),
    gcTime: 0,
  });
  const entries = query.data ?? [];

  const shareReport = (): void => {
    Share.share({ message: buildDiagnosticsReport(entries) }).catch(() =>
      showToast(translate('settings.log.shareFailed'), 'alert-circle'),
    );
  };

  return (
    <Screen edges={entries.length > 0 ? undefined : ALL_EDGES}>
      <StackHeader
        title={translate('settings.log.title')}
        trailing={
          entries.length > 0 && (
            <IconButton
              variant="plain"
              icon="share-outline"
              iconSize={24}
              label={translate('settings.log.share')}
              onPress={shareReport}
            />
          )
        }
      />
      <ContentColumn style={styles.content}>
        <DiagnosticsContent query={query} />
      </ContentColumn>
    </Screen>
  );
}

function DiagnosticsContent({
  query,
}: {
  query: UseQueryResult<DiagnosticsEntry[]>;
}): ReactElement | null {
  if (query.isPending) return null;
  if (query.isError) {
    return (
      <StatusPanel
        icon="alert-circle-outline"
        title={translate('settings.log.readFailed')}
        action={{ label: translate('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (query.data.length === 0) {
    return (
      <StatusPanel
        icon="pulse-outline"
        title={translate('settings.log.emptyTitle')}
        message={translate('settings.log.emptyMessage')}
      />
    );
  }
  return <DiagnosticsEntryList entries={query.data} />;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
