import { z } from 'zod';

import { joinDetails } from '@/locales/join-details';
import { translate } from '@/locales/translate';

import { MAX_RESULT_COUNT } from './search-index';
import type { SearchResults } from './use-search-results';

export const searchTabSchema = z.enum(['tv', 'radio', 'movies']);
export type SearchTab = z.infer<typeof searchTabSchema>;

function countResults(tab: SearchTab, results: SearchResults): number {
  if (tab === 'movies') return results.recordings.length;
  return results[tab].channels.length + results[tab].programmes.length;
}

export function findTabWithResults(results: SearchResults): SearchTab | undefined {
  return searchTabSchema.options.find((tab) => countResults(tab, results) > 0);
}

export function buildTabLabel(tab: SearchTab, results: SearchResults): string {
  const name = translate(`components.tabs.${tab}`);
  const count = countResults(tab, results);
  if (count === 0) return name;
  return joinDetails(name, count > MAX_RESULT_COUNT ? `${MAX_RESULT_COUNT}+` : String(count));
}
