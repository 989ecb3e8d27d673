import { setLocale } from '@/locales/locale';

import { describeProgress, describeSpeed } from './describe-download';

const download = { totalBytes: 3_400_000_000 };

it.each([
  [0, '3.4\u00a0GB · 0%'],
  [870_000_000, '870\u00a0MB of 3.4\u00a0GB · 25%'],
  [1_200_000_000, '1.2 of 3.4\u00a0GB · 35%'],
  [3_399_999_999, '3.4 of 3.4\u00a0GB · 99%'],
])('describes %i received bytes as %s', (receivedBytes, expected) => {
  expect(describeProgress(download, receivedBytes)).toBe(expected);
});

it('describes the progress in German', () => {
  setLocale({ language: 'de', languageTag: 'de-DE' });

  expect(describeProgress(download, 1_200_000_000)).toBe('1,2 von 3,4\u00a0GB · 35 %');
});

it.each([
  [1_200_000_000, 11_000_000, '11\u00a0MB/s · 3 min left'],
  [3_300_000_000, 11_000_000, '11\u00a0MB/s · 10 s left'],
  [0, null, 'Starting…'],
  [1000, 0, 'Waiting for data…'],
  [3_400_000_000, 11_000_000, 'Checking the file…'],
])('describes %i bytes at %p bytes a second as %s', (receivedBytes, bytesPerSecond, expected) => {
  expect(describeSpeed(download, { receivedBytes, bytesPerSecond })).toBe(expected);
});
