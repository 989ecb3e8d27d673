import type { ReactElement } from 'react';

import { useIsReceiverOffline } from '@/features/receivers/use-receivers';
import { RecordingCard } from '@/features/recordings/recording-card';
import { useRecordingCacheFill } from '@/features/recordings/use-cached-recordings';

import { ResultList } from './result-list';
import { MAX_RESULT_COUNT } from './search-index';
import type { SearchResults } from './use-search-results';

interface RecordingResultsProps {
  receiverId: string;
  query: string;
  results: SearchResults;
  emptyPanel: ReactElement;
}

export function RecordingResults({
  receiverId,
  query,
  results: { recordings, nowMs },
  emptyPanel,
}: RecordingResultsProps): ReactElement {
  // Listing every directory spins up the receiver's disk, so only this tab does it.
  const fillRequest = useRecordingCacheFill(receiverId);
  const isOffline = useIsReceiverOffline(receiverId);

  return (
    <ResultList
      query={query}
      emptyPanel={emptyPanel}
      data={recordings.slice(0, MAX_RESULT_COUNT)}
      isTruncated={recordings.length > MAX_RESULT_COUNT}
      requests={[fillRequest]}
      keyExtractor={({ filePath }) => filePath}
      renderItem={({ item }) => (
        <RecordingCard
          receiverId={receiverId}
          recording={item}
          nowMs={nowMs}
          isOffline={isOffline}
        />
      )}
    />
  );
}
