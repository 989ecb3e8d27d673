import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { ALL_EDGES, Screen } from '@/components/screen';
import { StatusPanel } from '@/components/status-panel';
import { TabStrip } from '@/components/tab-strip';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { translate } from '@/locales/translate';

import { LiveResults } from './live-results';
import { NoResults } from './no-results';
import { RecordingResults } from './recording-results';
import { SearchField } from './search-field';
import { buildTabLabel, findTabWithResults, searchTabSchema, type SearchTab } from './search-tabs';
import { useSearchResults } from './use-search-results';

export function SearchScreen(): ReactElement {
  const receiverId = useActiveReceiverId();
  const initialTab = searchTabSchema.catch('tv').parse(useLocalSearchParams().kind);
  if (receiverId === null) return <Redirect href="/" />;

  return (
    <Screen edges={ALL_EDGES}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <SearchContent key={receiverId} receiverId={receiverId} initialTab={initialTab} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

interface SearchContentProps {
  receiverId: string;
  initialTab: SearchTab;
}

function SearchContent({ receiverId, initialTab }: SearchContentProps): ReactElement {
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState(initialTab);
  const results = useSearchResults(receiverId, query);

  function renderResults(): ReactElement {
    if (query.trim() === '') {
      return (
        <StatusPanel
          icon="search-outline"
          title={translate('search.idle')}
          message={translate('search.idleHint')}
        />
      );
    }
    const emptyPanel = (
      <NoResults
        query={query.trim()}
        tabWithResults={findTabWithResults(results)}
        onTabSelect={setTab}
      />
    );
    const props = { receiverId, query, results, emptyPanel };
    if (tab === 'movies') return <RecordingResults {...props} />;
    return <LiveResults key={tab} kind={tab} {...props} />;
  }

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <TabStrip
        tabs={searchTabSchema.options.map((key) => ({ key, label: buildTabLabel(key, results) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
