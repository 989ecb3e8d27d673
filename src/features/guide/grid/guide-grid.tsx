import type { ReactElement, RefObject } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import { EDGE_FADE_SIZE, EdgeFade } from '@/components/edge-fade';
import type { Channel } from '@/enigma2/types';
import type { ReadyResult } from '@/features/receivers/use-cached-receiver-query';
import { useActiveTimers } from '@/features/timers/use-active-timers';
import { useTheme } from '@/theme/theme-provider';

import type { GuideWindow } from '../guide-cells';
import type { GuideClock } from '../use-guide-clock';
import type { GuideSelection } from './grid-cell';
import { useGridMetrics } from './grid-metrics';
import { GridRow } from './grid-row';
import { LogoColumn } from './logo-column';
import { listMountedRows, ROWS_PER_STEP } from './mounted-rows';
import { TimeRuler } from './time-ruler';
import { TimeScrollView } from './time-scroll-view';
import { useScrollStep } from './use-scroll-step';
import type { TimeScroll } from './use-time-scroll';

interface GuideGridProps {
  receiverId: string;
  channels: Channel[];
  windows: GuideWindow[];
  result: ReadyResult<unknown>;
  clock: GuideClock;
  timeScroll: TimeScroll;
  timeScrollRef: RefObject<Animated.ScrollView | null>;
  selection: GuideSelection | null;
  onSelect: (selection: GuideSelection) => void;
  onChannelPress: (channel: Channel) => void;
}

/** The logos share the cells' vertical scroll view; the ruler follows their horizontal one. */
export function GuideGrid({
  receiverId,
  channels,
  windows,
  result,
  clock,
  timeScroll,
  timeScrollRef,
  selection,
  onSelect,
  onChannelPress,
}: GuideGridProps): ReactElement {
  const { colors } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { rowHeight, pointsPerMs } = useGridMetrics();
  const timers = useActiveTimers(receiverId);
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  const stepIndex = useScrollStep(scrollY, ROWS_PER_STEP * rowHeight, 0);
  const rows = listMountedRows(channels, stepIndex, windowHeight, rowHeight);

  return (
    <>
      <TimeRuler clock={clock} timeScroll={timeScroll} />
      <Animated.ScrollView
        testID="guide-channel-scroll"
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={result.isRefreshing}
            onRefresh={result.refresh}
            tintColor={colors.textSecondary}
            colors={[colors.actionFill]}
            progressBackgroundColor={colors.surfaceHigh}
          />
        }
      >
        <View style={[styles.columns, { height: channels.length * rowHeight }]}>
          <LogoColumn
            receiverId={receiverId}
            rows={rows}
            rowHeight={rowHeight}
            isDimmed={result.isOffline}
            onChannelPress={onChannelPress}
          />
          <TimeScrollView
            ref={timeScrollRef}
            contentWidth={(clock.timeline.endMs - clock.timeline.startMs) * pointsPerMs}
            scrollX={timeScroll.scrollX}
          >
            {rows.map(({ channel, top }) => (
              <GridRow
                key={channel.position}
                channel={channel}
                top={top}
                windows={windows}
                mountedRange={timeScroll.mountedRange}
                clock={clock}
                timers={timers}
                selectedEvent={
                  selection?.channel.position === channel.position ? selection.event : null
                }
                isDimmed={result.isOffline}
                scrollX={timeScroll.scrollX}
                onSelect={onSelect}
              />
            ))}
          </TimeScrollView>
        </View>
      </Animated.ScrollView>
      <EdgeFade edge="bottom" />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: EDGE_FADE_SIZE },
  columns: { flexDirection: 'row' },
});
