import { useState, type ReactElement } from 'react';

import { GroupHeader } from '@/components/group-header';
import type { BouquetKind } from '@/enigma2/types';
import { getRemoteNumber, type BouquetChannel } from '@/features/channels/bouquet-channel';
import { ChannelCard } from '@/features/channels/channel-card';
import { getEventKey } from '@/features/channels/event-timing';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { useIsReceiverOffline } from '@/features/receivers/use-receivers';
import { EventSheet } from '@/features/timers/event-sheet';
import { findEventTimer } from '@/features/timers/event-timer';
import { useActiveTimers } from '@/features/timers/use-active-timers';
import { translate } from '@/locales/translate';

import { ProgrammeCard } from './programme-card';
import type { Programme } from './programme-index';
import { ResultList } from './result-list';
import { MAX_RESULT_COUNT } from './search-index';
import type { SearchResults } from './use-search-results';

type Row = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'channel'; entry: BouquetChannel }
  | { type: 'programme'; programme: Programme }
);

interface LiveResultsProps {
  receiverId: string;
  kind: BouquetKind;
  query: string;
  results: SearchResults;
  emptyPanel: ReactElement;
}

function buildSection<Item>(title: string, items: Item[], buildRow: (item: Item) => Row): Row[] {
  if (items.length === 0) return [];
  return [{ type: 'header', key: title, title }, ...items.slice(0, MAX_RESULT_COUNT).map(buildRow)];
}

/** The channels and programmes of the TV or the Radio tab. */
export function LiveResults({
  receiverId,
  kind,
  query,
  results,
  emptyPanel,
}: LiveResultsProps): ReactElement {
  const { channels, programmes } = results[kind];
  const { eventsByService, nowMs } = results;
  const { playChannel } = usePlayerActions();
  const isOffline = useIsReceiverOffline(receiverId);
  const timers = useActiveTimers(receiverId);
  const [openProgramme, setOpenProgramme] = useState<Programme | null>(null);

  const rows = [
    ...buildSection(translate(`search.channels.${kind}`), channels, (entry) => ({
      type: 'channel',
      key: entry.channel.serviceKey,
      entry,
    })),
    ...buildSection(translate('search.programmes'), programmes, (programme) => ({
      type: 'programme',
      key: getEventKey(programme.event),
      programme,
    })),
  ];

  function playEntry({ channel, bouquet }: BouquetChannel): void {
    playChannel({ receiverId, channel, bouquet });
  }

  function renderRow(row: Row): ReactElement {
    if (row.type === 'header') return <GroupHeader title={row.title} />;
    if (row.type === 'programme') {
      return (
        <ProgrammeCard
          receiverId={receiverId}
          programme={row.programme}
          timer={findEventTimer(timers, row.programme.event)}
          nowMs={nowMs}
          isOffline={isOffline}
          onPress={() => setOpenProgramme(row.programme)}
        />
      );
    }
    const { channel, bouquet } = row.entry;
    return (
      <ChannelCard
        receiverId={receiverId}
        channel={channel}
        channelNumber={getRemoteNumber(channel, bouquet)}
        events={eventsByService.get(channel.serviceKey) ?? []}
        nowMs={nowMs}
        isOffline={isOffline}
        onPress={() => playEntry(row.entry)}
      />
    );
  }

  return (
    <>
      <ResultList
        query={query}
        emptyPanel={emptyPanel}
        data={rows}
        isTruncated={Math.max(channels.length, programmes.length) > MAX_RESULT_COUNT}
        requests={results.liveRequests}
        renderItem={({ item }) => renderRow(item)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        isFullWidth={({ type }) => type === 'header'}
      />
      {openProgramme && (
        <EventSheet
          receiverId={receiverId}
          channel={openProgramme.channel}
          event={openProgramme.event}
          nowMs={nowMs}
          onClose={() => setOpenProgramme(null)}
          onWatch={() => playEntry(openProgramme)}
        />
      )}
    </>
  );
}
