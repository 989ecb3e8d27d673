import { isResumable } from './resume-position';

it.each([
  [30_000, 1_000_000, false],
  [30_001, 1_000_000, true],
  [949_999, 1_000_000, true],
  [950_000, 1_000_000, false],
  [950_000, 0, true],
])('position %d ms of %d ms is resumable: %s', (positionMs, durationMs, expected) => {
  expect(isResumable({ positionMs, durationMs })).toBe(expected);
});
