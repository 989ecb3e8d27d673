import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';

import { isPlayableKind } from '@/enigma2/channel-kind';
import type { Bouquet, Channel, NowNextListing } from '@/enigma2/types';
import { getSchedule, listNowNextEvents } from '@/features/channels/event-timing';
import { usePlayerActions } from '@/features/now-playing/use-player-actions';
import { ReceiverListBanner } from '@/features/receivers/receiver-list-banner';
import { ReceiverListEmpty } from '@/features/receivers/receiver-list-empty';
import type { ReadyResult } from '@/features/receivers/use-cached-receiver-query';
import { EventSheet } from '@/features/timers/event-sheet';
import { translate } from '@/locales/translate';
import { spacing } from '@/theme/metrics';

import { EventPane } from './event-pane';
import type { GuideSelection } from './grid/grid-cell';
import { GuideGrid } from './grid/guide-grid';
import type { TimeScroll } from './grid/use-time-scroll';
import type { GuideWindow } from './guide-cells';
import type { GuideClock } from './use-guide-clock';
import { useGuideResult } from './use-guide-result';
import { useGuideWindows } from './use-guide-windows';

interface BouquetGuideProps {
  receiverId: string;
  bouquet: Bouquet;
  entries: ReadyResult<Channel[]>;
  nowNext: NowNextListing | undefined;
  clock: GuideClock;
  timeScroll: TimeScroll;
  timeScrollRef: RefObject<Animated.ScrollView | null>;
  hasPane: boolean;
}

/** With current events, an empty window is only a time that the EPG does not reach. */
function lacksEpg(windows: GuideWindow[], nowNext: NowNextListing | undefined): boolean {
  return (
    !nowNext?.entries.length &&
    windows.every(({ status, eventsByService }) => status !== 'loading' && !eventsByService.size)
  );
}

export function BouquetGuide({
  receiverId,
  bouquet,
  entries,
  nowNext,
  clock,
  timeScroll,
  timeScrollRef,
  hasPane,
}: BouquetGuideProps): ReactElement {
  const { playChannel } = usePlayerActions();
  const guideWindows = useGuideWindows(
    receiverId,
    bouquet.reference,
    timeScroll.mountedRange,
    nowNext,
  );
  const result = useGuideResult(receiverId, entries, guideWindows);
  const [pressedCell, setPressedCell] = useState<GuideSelection | null>(null);
  // React Compiler would filter again at each scroll step.
  const channels = useMemo(
    () => entries.data.filter(({ kind }) => kind !== 'marker' && kind !== 'bouquet'),
    [entries.data],
  );
  const [firstChannel] = channels;

  if (!firstChannel || lacksEpg(guideWindows.windows, nowNext)) {
    return (
      <ReceiverListEmpty
        icon="calendar-outline"
        title={translate(firstChannel ? 'guide.empty' : `channels.empty.${bouquet.kind}`)}
        message={translate(firstChannel ? 'guide.emptyHint' : 'channels.emptyHint')}
        result={result}
      />
    );
  }

  const selection =
    pressedCell ?? (hasPane ? selectCurrentEvent(firstChannel, nowNext, clock.nowMs) : null);
  const watchChannel = (channel: Channel): void => playChannel({ receiverId, channel, bouquet });
  const details = selection && {
    ...selection,
    receiverId,
    nowMs: clock.nowMs,
    onWatch: () => watchChannel(selection.channel),
  };

  function handleLogoPress(channel: Channel): void {
    if (isPlayableKind(channel.kind)) watchChannel(channel);
    else setPressedCell(selectCurrentEvent(channel, nowNext, clock.nowMs));
  }

  return (
    <View style={styles.columns}>
      <View style={styles.grid}>
        <ReceiverListBanner result={result} style={styles.banner} />
        <GuideGrid
          receiverId={receiverId}
          channels={channels}
          windows={guideWindows.windows}
          result={result}
          clock={clock}
          timeScroll={timeScroll}
          timeScrollRef={timeScrollRef}
          selection={selection}
          onSelect={setPressedCell}
          onChannelPress={handleLogoPress}
        />
      </View>
      {details && hasPane && <EventPane {...details} />}
      {details && !hasPane && <EventSheet {...details} onClose={() => setPressedCell(null)} />}
    </View>
  );
}

function selectCurrentEvent(
  channel: Channel,
  nowNext: NowNextListing | undefined,
  nowMs: number,
): GuideSelection {
  const entry = nowNext?.entries.find(({ serviceKey }) => serviceKey === channel.serviceKey);
  return { channel, event: getSchedule(listNowNextEvents(entry), nowMs).now };
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  grid: { flex: 1 },
  banner: { marginHorizontal: spacing.md, marginTop: spacing.md, marginBottom: 0 },
});
