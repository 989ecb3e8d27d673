import fc from 'fast-check';

import { decodeAbout } from './about';
import { parseDocument } from './document';
import { decodeEpg, decodeNowNext } from './epg';
import { decodeRecordings } from './recordings';
import { decodeChannels } from './services';
import { decodeTimers } from './timers';

const SERVICE = '1:0:19:A:B:1:C00000:0:0:0:';
const OTHER_SERVICE = '1:0:19:C:B:1:C00000:0:0:0:';

const parseJson = (value) => parseDocument('application/json', JSON.stringify(value));
const parseXml = (text) => parseDocument('text/xml', text);
const escapeXml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
const renderService = (reference, name) =>
  `<e2service><e2servicereference>${reference}</e2servicereference><e2servicename>${name}</e2servicename></e2service>`;
const parseServiceList = (rows) => parseXml(`<e2servicelist>${rows.join('\n')}</e2servicelist>`);
const listNames = (document) => decodeChannels(document).map(({ name }) => name);

describe('documents', () => {
  it.each([
    ['text/plain', '{"services":[]}'],
    ['application/xhtml+xml; charset=UTF-8', '<?xml version="1.0"?>\n<e2servicelist/>'],
    [null, '<e2servicelist></e2servicelist>'],
  ])('reads an empty list sent as %s', (contentType, text) => {
    expect(decodeChannels(parseDocument(contentType, text))).toEqual([]);
  });

  it.each([
    ['text/html', '<html>Router</html>', 'invalidResponse'],
    ['application/json', '[]', 'invalidResponse'],
    ['application/json', '{"other":1}', 'invalidResponse'],
    ['application/json', '{"services":[{"pos":1},', 'truncated'],
    ['text/xml', `<e2servicelist>${renderService(SERVICE, 'One')}`, 'truncated'],
    ['application/json', '{"result":false,"message":"Locked"}', 'refused'],
  ])('rejects the %s body %s as %s', (contentType, text, kind) => {
    expect(() => decodeChannels(parseDocument(contentType, text))).toThrow(
      expect.objectContaining({ kind }),
    );
  });

  it("reads the receiver's model, not its disk's", () => {
    const xml =
      '<e2abouts><e2about><e2imageversion>9.0.3.</e2imageversion><e2webifversion>1.9.1</e2webifversion><e2model>dm900</e2model><e2hddinfo><e2model>ATA</e2model></e2hddinfo></e2about></e2abouts>';
    expect(decodeAbout(parseXml(xml))).toMatchObject({
      model: 'dm900',
      imageVersion: '9.0.3.',
      family: 'dreambox',
    });
  });
});

describe('channels', () => {
  it.each([
    ['\u0086BR\u0087 Süd\u0005', 'BR Süd'],
    ['A &amp; B', 'A &amp; B'],
    [1899, '1899'],
    [null, 'Renamed'],
  ])('shows the JSON name %j as %j', (servicename, expected) => {
    expect(
      listNames(parseJson({ services: [{ servicereference: `${SERVICE}:Renamed`, servicename }] })),
    ).toEqual([expected]);
  });

  it.each([
    '<e2service><e2servicename>Cut',
    renderService(SERVICE, 'Life<style>'),
    renderService('not a reference', 'Bad'),
    '<e2service><e2servicereference></x></e2service>',
  ])('keeps the rows around the XML row %s', (badRow) => {
    const rows = [renderService(SERVICE, 'One'), badRow, renderService(OTHER_SERVICE, 'Two')];
    expect(listNames(parseServiceList(rows))).toEqual(['One', 'Two']);
  });

  it('decodes any names to the same channels from JSON and XML', () => {
    fc.assert(
      fc.property(
        fc.array(fc.string({ unit: fc.constantFrom(...'a <>&;#"ä\u0086\u008a') })),
        (names) => {
          const services = names.map((servicename) => ({ servicereference: SERVICE, servicename }));
          const rows = names.map((name) => renderService(SERVICE, escapeXml(name)));
          expect(decodeChannels(parseServiceList(rows))).toEqual(
            decodeChannels(parseJson({ services })),
          );
        },
      ),
      { seed: 6, numRuns: 300 },
    );
  });
});

describe('EPG', () => {
  const createEvent = (title, begin_timestamp, sref = SERVICE) => ({
    id: 1,
    title,
    sref,
    begin_timestamp,
    duration_sec: 60,
    now_timestamp: 1030,
  });

  it('unescapes JSON text once and keeps DVB line breaks in descriptions', () => {
    const events = [
      { ...createEvent('Tom &amp; Jo&#x27;s &amp;lt;', 1000), longdesc: 'One\u008aTwo' },
    ];
    expect(decodeEpg(parseJson({ events }), 0).events).toMatchObject([
      {
        title: "Tom & Jo's &lt;",
        longDescription: 'One\nTwo',
        startMs: 1_000_000,
        endMs: 1_060_000,
      },
    ]);
  });

  it.each([0, null, 'None'])('discards the placeholder with start %j', (start) => {
    expect(decodeEpg(parseJson({ events: [createEvent('N/A', start)] }), 0).events).toEqual([]);
  });

  it.each([
    ['a pair', [createEvent('A', 1000), createEvent('B', 1060)], ['A', 'B']],
    ['only a current event', [createEvent('A', 1000)], ['A', undefined]],
    ['only a later event', [createEvent('N/A', 0), createEvent('B', 1060)], [undefined, 'B']],
    [
      'a repeated service',
      [createEvent('A', 1000), createEvent('A', 1000, `${SERVICE}:Again`)],
      ['A', undefined],
    ],
  ])('assigns now and next from %s', (_, events, expected) => {
    const { entries } = decodeNowNext(parseJson({ events }), 0);
    expect(entries.map(({ now, next }) => [now?.title, next?.title])).toEqual([expected]);
  });
});

describe('recordings', () => {
  const decodeMovie = (fields) =>
    decodeRecordings(parseJson({ movies: [{ filename: '/m/A%3a B.ts', ...fields }] }), '/m/')
      .recordings[0];

  it.each([
    ['135:07', 8107],
    ['1:30:00', 5400],
    ['?:??', null],
    ['disabled', null],
    ['0:59', null],
    ['-1:59', null],
    ['0:00', null],
  ])('reads the length %s', (length, durationSec) => {
    expect(decodeMovie({ length }).durationSec).toBe(durationSec);
  });

  it.each([
    [5_000_000_000, 5_000_000_000],
    ['12', 12],
    [0, null],
    ['None', null],
  ])('reads the size %j', (filesize, sizeBytes) => {
    expect(decodeMovie({ filesize }).sizeBytes).toBe(sizeBytes);
  });

  it.each([0, 'None', 1e17])('leaves the start time %j unknown', (recordingtime) => {
    expect(decodeMovie({ recordingtime }).startedAtMs).toBeNull();
  });

  it('takes a missing title from the file name and leaves the rest unknown', () => {
    expect(decodeMovie({ recordingtime: -1, servicename: '' })).toMatchObject({
      title: 'A: B',
      startedAtMs: null,
      channelName: null,
    });
  });

  it('resolves bare and absolute subdirectories and hides the trash', () => {
    const bookmarks = ['Series', '/m/Films/', '/m/Series', '/m/', '.Trash', '/m/movie_trash/', 7];
    expect(decodeRecordings(parseJson({ movies: [], bookmarks }), '/m/').directories).toEqual([
      { name: 'Series', path: '/m/Series/' },
      { name: 'Films', path: '/m/Films/' },
    ]);
  });
});

it.each([
  ['services', { servicereference: SERVICE, servicename: 'Kept' }, decodeChannels],
  [
    'events',
    { sref: SERVICE, begin_timestamp: 1, title: 'Kept', id: 1, longdesc: '' },
    (document) => decodeEpg(document, 0).events,
  ],
  ['timers', { serviceref: SERVICE, begin: 1, end: 2, name: 'Kept', disabled: 0 }, decodeTimers],
  [
    'movies',
    { filename: '/a.ts', eventname: 'Kept', length: '1:00', filesize: 1 },
    (document) => decodeRecordings(document, '/').recordings,
  ],
])('keeps a valid row of %s after any malformed row', (key, validRow, decode) => {
  const corruptedRow = fc
    .tuple(
      fc.constantFrom(...Object.keys(validRow)),
      fc.oneof(fc.jsonValue(), fc.constant({ toString: 1 })),
    )
    .map(([field, value]) => ({ ...validRow, [field]: value }));
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), corruptedRow), (badRow) => {
      expect(Object.values(decode(parseJson({ [key]: [badRow, validRow] })).at(-1))).toContain(
        'Kept',
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
