import type { ReactElement } from 'react';

import { StatusPanel } from '@/components/status-panel';
import { translate } from '@/locales/translate';

import type { SearchTab } from './search-tabs';

interface NoResultsProps {
  query: string;
  tabWithResults: SearchTab | undefined;
  onTabSelect: (tab: SearchTab) => void;
}

export function NoResults({ query, tabWithResults, onTabSelect }: NoResultsProps): ReactElement {
  if (!tabWithResults) {
    return (
      <StatusPanel
        icon="search-outline"
        title={translate('search.empty', { query })}
        message={translate('search.emptyHint')}
      />
    );
  }
  return (
    <StatusPanel
      icon="search-outline"
      title={translate('search.emptyTab', { query })}
      message={translate('search.otherTabHint', {
        tab: translate(`components.tabs.${tabWithResults}`),
      })}
      action={{
        label: translate('search.showResults'),
        onPress: () => onTabSelect(tabWithResults),
      }}
    />
  );
}
