import type { EpgEvent, EpgWindow } from '@/enigma2/types';

export type EventsByService = ReadonlyMap<string, EpgEvent[]>;
type WindowStatus = 'ready' | 'loading' | 'failed';

export interface GuideWindow extends EpgWindow {
  status: WindowStatus;
  /** Until the window is ready, the events known from elsewhere. */
  eventsByService: EventsByService;
}

export interface GuideCell extends EpgWindow {
  /** Null for a gap, which `status` explains. */
  event: EpgEvent | null;
  status: WindowStatus;
}

/** Each service's events in start order. */
export function indexEventsByService(events: EpgEvent[]): EventsByService {
  const eventsByService = new Map<string, EpgEvent[]>();
  for (const event of events) {
    if (event.endMs <= event.startMs) continue;
    const serviceEvents = eventsByService.get(event.serviceKey);
    if (serviceEvents) serviceEvents.push(event);
    else eventsByService.set(event.serviceKey, [event]);
  }
  for (const serviceEvents of eventsByService.values()) {
    serviceEvents.sort((first, second) => first.startMs - second.startMs);
  }
  return eventsByService;
}

/**
 * Covers the consecutive `windows` with cells that do not overlap. Each window decides its own
 * time, since its neighbour can be older; of overlapping events the later wins.
 */
export function buildGuideCells(serviceKey: string, windows: GuideWindow[]): GuideCell[] {
  const cells: GuideCell[] = [];
  for (const { startMs, endMs, status, eventsByService } of windows) {
    const events = eventsByService.get(serviceKey) ?? [];
    let cursorMs = startMs;
    for (const [index, event] of events.entries()) {
      const cellStartMs = Math.max(event.startMs, cursorMs);
      const cellEndMs = Math.min(event.endMs, events[index + 1]?.startMs ?? endMs, endMs);
      if (cellEndMs <= cellStartMs) continue;
      appendCell(cells, { startMs: cursorMs, endMs: cellStartMs, event: null, status });
      appendCell(cells, { startMs: cellStartMs, endMs: cellEndMs, event, status: 'ready' });
      cursorMs = cellEndMs;
    }
    appendCell(cells, { startMs: cursorMs, endMs, event: null, status });
  }
  return cells;
}

/** Joins the parts of an event or a gap that spans windows. */
function appendCell(cells: GuideCell[], cell: GuideCell): void {
  if (cell.endMs <= cell.startMs) return;
  const lastCell = cells.at(-1);
  if (lastCell?.status === cell.status && lastCell.event?.startMs === cell.event?.startMs) {
    lastCell.endMs = cell.endMs;
  } else {
    cells.push(cell);
  }
}
