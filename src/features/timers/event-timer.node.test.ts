import { findEventTimer, isActiveTimer, isRecordableChannel } from './event-timer';

const event = { serviceKey: 'aurora', eventId: 7, title: 'News', startMs: 100, endMs: 110 };
const timer = { serviceKey: 'aurora', eventId: 7, name: 'News', startMs: 97, endMs: 115 };

describe('findEventTimer', () => {
  it.each([
    ['its own timer', {}, true],
    ['its own timer that started late', { startMs: 105 }, true],
    ['a manual timer that covers it', { eventId: null, name: 'Evening' }, true],
    ['a repeating timer with the ID of an earlier episode', { eventId: 3 }, true],
    ['a manual timer that covers only its start', { eventId: null, endMs: 105 }, false],
    ['the margin of the preceding event’s timer', { eventId: 6, name: 'Film', startMs: 0 }, false],
    ['a timer with the same ID on another day', { startMs: 900, endMs: 950 }, false],
    ['a timer with the same ID on another channel', { serviceKey: 'terra' }, false],
  ])('for %s, %j, matches: %s', (_name, overrides, expected) => {
    expect(findEventTimer([{ ...timer, ...overrides }], event) !== undefined).toBe(expected);
  });
});

describe('isActiveTimer', () => {
  it.each([
    ['waiting', true, true],
    ['running', true, true],
    ['ended', true, false],
    ['disabled', true, false],
    ['waiting', false, false],
  ])('for state %s and isRecording %s is %s', (state, isRecording, expected) => {
    expect(isActiveTimer({ ...timer, state, isRecording })).toBe(expected);
  });
});

describe('isRecordableChannel', () => {
  it.each([
    ['service', '1:0:19:283D:3FB:1:C00000:0:0:0:', true],
    ['iptv', '1:0:1:0:0:0:0:0:0:0:http%3a//iptv.example/a.ts:A', true],
    ['iptv', '4097:0:1:0:0:0:0:0:0:0:http%3a//iptv.example/a.m3u8:A', false],
    ['unsupported', '8193:0:1:0:0:0:0:0:0:0:yt%3a//clips:A', false],
  ])('for %s %s is %s', (kind, serviceRef, expected) => {
    expect(isRecordableChannel({ kind, serviceRef })).toBe(expected);
  });
});
