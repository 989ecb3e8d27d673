import { english } from './english';
import { formatDay, formatDayAndTime, formatTime } from './format-date';
import { formatDuration, formatMinutesLeft, formatPosition } from './format-duration';
import { formatSize } from './format-size';
import { german } from './german';
import { resolveLocale, setLocale } from './locale';

const NOW_MS = Date.parse('2027-01-10T20:42:00+01:00');

function listPlaceholders(messages, path = '') {
  return Object.entries(messages).flatMap(([name, message]) =>
    typeof message === 'string'
      ? (message.match(/%\{\w+\}/g) ?? []).map((placeholder) => `${path}${name} ${placeholder}`)
      : listPlaceholders(message, `${path}${name}.`),
  );
}

it('has the same placeholders in English and German', () => {
  expect(listPlaceholders(german).sort()).toEqual(listPlaceholders(english).sort());
});

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['fr-CH', 'de-CH'], 'de'],
  [['en-US', 'de-DE'], 'en'],
  [['pl-PL'], 'en'],
])('resolves the device languages %j to %s', (languageTags, expected) => {
  expect(resolveLocale(languageTags).language).toBe(expected);
});

describe('in English', () => {
  it.each([
    ['2027-01-10T00:05:00+01:00', 'Today'],
    ['2027-01-09T23:55:00+01:00', 'Yesterday'],
    ['2027-01-08T12:00:00+01:00', 'Fri 8 Jan'],
    ['2026-12-24T12:00:00+01:00', '24 Dec 2026'],
  ])('formats the day of %s as %s', (time, expected) => {
    expect(formatDay(Date.parse(time), NOW_MS)).toBe(expected);
  });

  it('adds the day to a time that is not today', () => {
    expect(formatDayAndTime(Date.parse('2027-01-09T20:31:00+01:00'), NOW_MS)).toBe(
      'Yesterday, 20:31',
    );
  });

  it("follows the device's 24-hour setting over the region's", () => {
    setLocale({ language: 'en', languageTag: 'en-US', uses12HourClock: false });

    expect(formatTime(NOW_MS)).toBe('20:42');
  });

  it.each([
    [45, '45 s'],
    [3120, '52 min'],
    [7500, '2 h 05'],
    [7190, '2 h'],
  ])('formats a duration of %d s as %s', (durationSec, expected) => {
    expect(formatDuration(durationSec)).toBe(expected);
  });

  it.each([
    [5, '0:05'],
    [2530, '42:10'],
    [6480, '1:48:00'],
  ])('formats the position %d s as %s', (positionSec, expected) => {
    expect(formatPosition(positionSec)).toBe(expected);
  });

  it.each([
    [0, '0\u00a0kB'],
    [870e6, '870\u00a0MB'],
    [999.7e6, '1.0\u00a0GB'],
    [3.42e9, '3.4\u00a0GB'],
    [41.2e9, '41\u00a0GB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatSize(sizeBytes)).toBe(expected);
  });
});

describe('in German', () => {
  beforeEach(() => setLocale({ language: 'de', languageTag: 'de-DE' }));

  it('formats a day', () => {
    expect(formatDay(Date.parse('2027-01-08T12:00:00+01:00'), NOW_MS)).toBe('Fr., 8. Jan.');
  });

  it('formats a size with a decimal comma', () => {
    expect(formatSize(3.42e9)).toBe('3,4\u00a0GB');
  });

  it('formats the time left', () => {
    expect(formatMinutesLeft(1030)).toBe('noch 18 Min.');
  });
});
