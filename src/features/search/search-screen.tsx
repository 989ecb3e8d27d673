import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { z } from 'zod';

import { Screen } from '@/components/screen';
import { StatusPanel } from '@/components/status-panel';
import { TabStrip } from '@/components/tab-strip';
import { useActiveReceiverId } from '@/features/receivers/use-receivers';
import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

import { LiveResults } from './live-results';
import { RecordingResults } from './recording-results';
import { SearchField } from './search-field';
import { MAX_RESULT_COUNT } from './search-index';
import { useSearchResults, type SearchResults } from './use-search-results';

const tabSchema = z.enum(['tv', 'radio', 'movies']);
type SearchTab = z.infer<typeof tabSchema>;

export function SearchScreen(): ReactElement {
  const receiverId = useActiveReceiverId();
  const initialTab = tabSchema.catch('tv').parse(useLocalSearchParams().kind);
  if (receiverId === null) return <Redirect href="/" />;

  return (
    <Screen edges={['top', 'left', 'right', 'bottom']}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <SearchContent key={receiverId} receiverId={receiverId} initialTab={initialTab} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function buildTabLabel(tab: SearchTab, results: SearchResults): string {
  const name = translate(`components.tabs.${tab}`);
  const count =
    tab === 'movies'
      ? results.recordings.length
      : results[tab].channels.length + results[tab].programmes.length;
  if (count === 0) return name;
  return joinDetails(name, count > MAX_RESULT_COUNT ? `${MAX_RESULT_COUNT}+` : String(count));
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
    const props = { receiverId, query, results };
    if (tab === 'movies') return <RecordingResults {...props} />;
    return <LiveResults key={tab} kind={tab} {...props} />;
  }

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <TabStrip
        tabs={tabSchema.options.map((key) => ({ key, label: buildTabLabel(key, results) }))}
        selectedKey={tab}
        onSelect={setTab}
      />
      {renderResults()}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
