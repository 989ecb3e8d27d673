import fc from 'fast-check';

import { getChannelKind, isRadioService } from './channel-kind';
import { listPiconFileNames } from './picon-names';
import { getRecordingKey } from './recording-paths';
import {
  getProgramNumber,
  getServiceKey,
  isSameTransponder,
  parseServiceReference,
} from './service-reference';

const SERVICE = '1:0:19:2B66:3F3:1:C00000:0:0:0:';
const IPTV = '4097:0:19:2B66:3F3:1:C00000:0:0:0:http%3a//iptv.example/a.m3u8:News';
const RELAY =
  '1:0:1:0:0:0:0:0:0:0:http%3a//127.0.0.1%3a17999/1%3a0%3a19%3a2B7A%3a3F3%3a1%3aC00000%3a0%3a0%3a0%3a:Relay';

const escapeField = (text: string) => text.replace(/%/g, '%25').replace(/:/g, '%3a');

describe('parseServiceReference', () => {
  it.each([
    [SERVICE, { type: 1, flags: 0, path: '', name: '' }],
    [` ${SERVICE.slice(0, -1)}\n`, { key: SERVICE }],
    [`${SERVICE}:News%3a HD•Provider`, { name: 'News: HD', key: SERVICE }],
    [IPTV, { type: 4097, path: 'http://iptv.example/a.m3u8', name: 'News' }],
    ['1:0:1:0:0:0:0:0:0:0:http%3A//h/a%20b%253a', { path: 'http://h/a%20b%3a' }],
  ])('parses %j', (text, expected) => {
    expect(parseServiceReference(text)).toMatchObject(expected);
  });

  it.each(['', 'News', '1:0:19:2B66', '1:0:19:XYZ:3F3:1:C00000:0:0:0:', `-${SERVICE}`])(
    'rejects %j',
    (text) => {
      expect(parseServiceReference(text)).toBeNull();
    },
  );

  it('restores any escaped path and name', () => {
    const text = fc.string({ unit: fc.constantFrom(...'%3aA25:/ä#&') });
    fc.assert(
      fc.property(text, text, (path, name) => {
        expect(
          parseServiceReference(`${SERVICE}${escapeField(path)}:${escapeField(name)}`),
        ).toMatchObject({ path, name });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('gives one key whatever the case, padding and name', () => {
    const numbers = fc.array(fc.nat(0xffffffff), { minLength: 8, maxLength: 8 });
    fc.assert(
      fc.property(numbers, fc.string(), (values, name) => {
        const fields = values.map((value) => value.toString(16));
        const padded = fields.map((field) => field.padStart(8, '0')).join(':');
        expect(getServiceKey(`1:0:${padded}::${name}`)).toBe(
          `1:0:${fields.join(':').toUpperCase()}:`,
        );
      }),
      { seed: 2, numRuns: 500 },
    );
  });
});

it.each([
  [SERVICE, 'service'],
  ['1:256:19:2B66:3F3:1:C00000:0:0:0:', 'service'],
  ['1:64:1:0:0:0:0:0:0:0::Sport', 'marker'],
  ['1:320:0:0:0:0:0:0:0:0:', 'marker'],
  ['1:134:1:0:0:0:0:0:0:0:FROM BOUQUET "alternatives.a.tv" ORDER BY bouquet', 'alternatives'],
  ['1:7:1:0:0:0:0:0:0:0:FROM BOUQUET "userbouquet.a.tv" ORDER BY bouquet', 'bouquet'],
  [IPTV, 'iptv'],
  [RELAY, 'streamRelay'],
  ['8193:0:0:0:0:0:0:0:0:0:yt%3a//live/channel:Clips', 'unsupported'],
  ['4097:0:0:0:0:0:0:0:0:0:file%3a///etc/hosts:Local', 'unsupported'],
])('classifies %s as %s', (text, kind) => {
  expect(getChannelKind(parseServiceReference(text))).toBe(kind);
});

it.each([
  ['2', true],
  ['a', true],
  ['19', false],
])('treats service type %s as radio: %s', (serviceType, expected) => {
  expect(isRadioService(parseServiceReference(`1:0:${serviceType}:1:1:1:0:0:0:0:`))).toBe(expected);
});

it.each([
  ['1:0:19:2B7A:3f3:1:C00000:0:0:0:', true],
  [RELAY, true],
  ['1:0:19:2B7A:3F4:1:C00000:0:0:0:', false],
  ['1:0:19:2B7A:3F3:1:820000:0:0:0:', false],
  [IPTV, false],
])('shares a transponder with %s: %s', (other, expected) => {
  expect(isSameTransponder(SERVICE, other)).toBe(expected);
});

it.each([
  [SERVICE, 11110],
  [RELAY, 11130],
  [IPTV, null],
  ['text', null],
])('reads the programme number of %s', (text, expected) => {
  expect(getProgramNumber(text)).toBe(expected);
});

it('lists picon names in the order of the receiver', () => {
  expect(listPiconFileNames('4097:0:19:A:B:1:C0ABCD:0:0:0:', 'Süd & Co/2 HD')).toEqual([
    '4097_0_19_A_B_1_C0ABCD_0_0_0.png',
    '4097_0_19_A_B_1_C00000_0_0_0.png',
    '1_0_19_A_B_1_C00000_0_0_0.png',
    '1_0_1_A_B_1_C00000_0_0_0.png',
    'Süd & Co2 HD.png',
    'su\u0308d & co2 hd.png',
    'sudandco2hd.png',
    'su\u0308d & co2.png',
    'sudandco2.png',
  ]);
});

it.each(['/media/hdd/movie/A: B.ts', '/hdd/movie/A%3a B.ts'])(
  'gives %s the same recording key',
  (path) => {
    expect(getRecordingKey('den', path)).toBe('den:/media/hdd/movie/A: B.ts');
  },
);
