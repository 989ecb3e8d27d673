/** The parts of a recording or file, laid end to end. Unknown durations and sizes are 0. */
export interface Timeline {
  /** The receiver's duration of all parts. */
  listedDurationMs: number;
  parts: readonly TimelinePart[];
}

export interface TimelinePart {
  sizeBytes: number;
  /** The length that the engine reported for this part. */
  engineDurationMs: number;
}

// A timestamp discontinuity makes engines report lengths that are off by hours.
const MAX_DEVIATION_FACTOR = 1.5;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function estimatePartDurationsMs({ listedDurationMs, parts }: Timeline): number[] {
  const hasAllSizes = parts.every((part) => part.sizeBytes > 0);
  const getWeight = (part: TimelinePart): number => (hasAllSizes ? part.sizeBytes : 1);
  const basisParts =
    listedDurationMs > 0 ? parts : parts.filter((part) => part.engineDurationMs > 0);
  const basisDurationMs =
    listedDurationMs || sumValues(basisParts.map((part) => part.engineDurationMs));
  const basisWeight = sumValues(basisParts.map(getWeight)) || 1;
  return parts.map((part) => Math.round((basisDurationMs * getWeight(part)) / basisWeight));
}

function getPartDurationsMs(timeline: Timeline): number[] {
  // Without sizes, the estimate for one of several parts is too rough to overrule the engine.
  const canOverruleEngine =
    timeline.listedDurationMs > 0 &&
    (timeline.parts.length === 1 || timeline.parts.every((part) => part.sizeBytes > 0));

  return estimatePartDurationsMs(timeline).map((estimateMs, index) => {
    const engineDurationMs = timeline.parts[index]?.engineDurationMs ?? 0;
    const deviationFactor = Math.max(engineDurationMs / estimateMs, estimateMs / engineDurationMs);
    const isImplausible = canOverruleEngine && deviationFactor >= MAX_DEVIATION_FACTOR;
    return engineDurationMs === 0 || isImplausible ? estimateMs : engineDurationMs;
  });
}

export function getTotalDurationMs(timeline: Timeline): number {
  return Math.max(timeline.listedDurationMs, sumValues(getPartDurationsMs(timeline)));
}

export function getPartStartMs(timeline: Timeline, partIndex: number): number {
  return sumValues(getPartDurationsMs(timeline).slice(0, partIndex));
}

/** A part of unknown duration extends to any position, as does the last part. */
export function findPartIndex(timeline: Timeline, positionMs: number): number {
  const durationsMs = getPartDurationsMs(timeline);
  const partIndex = durationsMs.findIndex(
    (durationMs, index) =>
      durationMs === 0 || positionMs < sumValues(durationsMs.slice(0, index + 1)),
  );
  return partIndex === -1 ? Math.max(durationsMs.length - 1, 0) : partIndex;
}

/** The earlier of the two ends that the receiver and the engine report for a part; 0 if unknown. */
export function getEarliestPartDurationMs(timeline: Timeline, partIndex: number): number {
  const durationMs = getPartDurationsMs(timeline)[partIndex] ?? 0;
  return Math.min(durationMs, timeline.parts[partIndex]?.engineDurationMs || durationMs);
}

export function setEngineDuration(
  timeline: Timeline,
  partIndex: number,
  engineDurationMs: number,
): Timeline {
  if (engineDurationMs <= 0) return timeline;
  const parts = timeline.parts.map((part, index) =>
    index === partIndex ? { ...part, engineDurationMs } : part,
  );
  return { ...timeline, parts };
}
