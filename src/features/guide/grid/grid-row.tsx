import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import type { EpgEvent, EpgWindow } from '@/enigma2/types';
import { isEventRunning } from '@/features/channels/event-timing';
import { findEventTimer, type ActiveTimer } from '@/features/timers/event-timer';

import { buildGuideCells, type GuideWindow } from '../guide-cells';
import { overlaps } from '../guide-timeline';
import type { GuideClock } from '../use-guide-clock';
import { GridCell, type GuideSelection } from './grid-cell';
import { CELL_GAP, useGridMetrics } from './grid-metrics';
import type { MountedRow } from './mounted-rows';

// Narrower cells are omitted: broadcasters leave gaps of some seconds between events.
const MIN_CELL_WIDTH = 4;

interface GridRowProps extends MountedRow {
  windows: GuideWindow[];
  mountedRange: EpgWindow;
  clock: GuideClock;
  timers: ActiveTimer[];
  selectedEvent: EpgEvent | null;
  isDimmed: boolean;
  scrollX: SharedValue<number>;
  onSelect: (selection: GuideSelection) => void;
}

export function GridRow({
  channel,
  top,
  windows,
  mountedRange,
  clock: { nowMs, timeline },
  timers,
  selectedEvent,
  isDimmed,
  scrollX,
  onSelect,
}: GridRowProps): ReactElement {
  const { pointsPerMs, rowHeight } = useGridMetrics();
  const cells = buildGuideCells(channel.serviceKey, windows);

  return (
    <View style={[styles.row, { top, height: rowHeight - CELL_GAP }]}>
      {cells.map((cell) => {
        const { startMs, endMs, event } = cell;
        const width = (endMs - startMs) * pointsPerMs - CELL_GAP;
        if (width < MIN_CELL_WIDTH || !overlaps(cell, mountedRange)) return null;
        const isCurrent = event !== null && isEventRunning(event, nowMs);
        return (
          <GridCell
            key={startMs}
            channel={channel}
            cell={cell}
            x={(startMs - timeline.startMs) * pointsPerMs}
            width={width}
            elapsedWidth={isCurrent ? (nowMs - startMs) * pointsPerMs : null}
            timer={event ? findEventTimer(timers, event) : undefined}
            isSelected={event !== null && event.startMs === selectedEvent?.startMs}
            isDimmed={isDimmed}
            scrollX={scrollX}
            onSelect={onSelect}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', right: 0, left: 0 },
});
