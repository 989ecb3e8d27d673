import { findPartIndex, getTotalDurationMs } from './timeline';

it.each([
  ['hours', 3_600_000, 7_200_000, 3_600_000],
  ['0', 3_600_000, 0, 3_600_000],
  ['too little', 3_600_000, 2_700_000, 3_600_000],
  ['a little more, as for a running recording', 600_000, 660_000, 660_000],
  ['the only duration', 0, 300_000, 300_000],
])(
  'chooses the duration when the engine says %s',
  (_name, listedDurationMs, engineDurationMs, expectedMs) => {
    const timeline = { listedDurationMs, parts: [{ sizeBytes: 0, engineDurationMs }] };

    expect(getTotalDurationMs(timeline)).toBe(expectedMs);
  },
);

it('estimates an unopened part from the bit rate of the opened one', () => {
  const parts = [
    { sizeBytes: 2000, engineDurationMs: 400_000 },
    { sizeBytes: 500, engineDurationMs: 0 },
  ];

  expect(getTotalDurationMs({ listedDurationMs: 0, parts })).toBe(500_000);
});

it.each([
  [600_000, 399_999, 0],
  [600_000, 400_000, 1],
  [600_000, 900_000, 1],
  [0, 900_000, 0],
])(
  'with a listed duration of %d ms, position %d is in part %d',
  (listedDurationMs, positionMs, partIndex) => {
    const parts = [
      { sizeBytes: 2000, engineDurationMs: 0 },
      { sizeBytes: 1000, engineDurationMs: 0 },
    ];

    expect(findPartIndex({ listedDurationMs, parts }, positionMs)).toBe(partIndex);
  },
);
