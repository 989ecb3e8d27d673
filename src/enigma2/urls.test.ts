import fc from 'fast-check';

import { createConnection } from '../../tests/support/receiver-client';
import { parseResourceUrl } from './http/urls';
import { buildLiveResource } from './stream-urls';
import { buildFileResource, buildPiconResource } from './web-urls';

const SERVICE = '1:0:19:283D:3FB:1:C00000:0:0:0:';
const channel = { serviceRef: `${SERVICE}:Renamed`, kind: 'service' } as const;
const connection = createConnection({ host: 'box', username: 'root', password: 'p@ä' });
const anyText = fc.string({ unit: 'binary' });

describe('buildLiveResource', () => {
  it.each([
    [{}, `http://box:8001/${SERVICE}`],
    [{ useHttps: true }, `http://box:8001/${SERVICE}`],
    [{ streamUsesHttps: true }, `https://box:8001/${SERVICE}`],
    [{ host: 'fd00::5' }, `http://[fd00::5]:8001/${SERVICE}`],
    [{ host: '[fd00::5]' }, `http://[fd00::5]:8001/${SERVICE}`],
    [{ streamAuth: true }, `http://root:p%40%C3%A4@box:8001/${SERVICE}`],
  ])('builds the URL for %j', (overrides, expected) => {
    expect(buildLiveResource({ ...connection, ...overrides }, channel).inlineUrl).toBe(expected);
  });

  it.each([
    [
      'medium',
      { variant: 'streamPort' },
      `8001/${SERVICE}?bitrate=2000000&width=1280&height=720&vcodec=h264&acodec=aac`,
    ],
    [
      'low',
      { variant: 'proxy', port: 8002 },
      `8002/${SERVICE}?bitrate=800000&width=640&height=360`,
    ],
    ['original', { variant: 'proxy', port: 8002 }, `8001/${SERVICE}`],
    ['high', null, `8001/${SERVICE}`],
  ])('requests quality %s from %j', (quality, transcoding, expected) => {
    expect(buildLiveResource(connection, channel, { quality, transcoding }).url).toBe(
      `http://box:${expected}`,
    );
  });

  it.each([
    [
      'iptv',
      '1:0:1:0:0:0:0:0:0:0:http%3a//iptv.example%3a8080/news:News',
      'http://iptv.example:8080/news',
    ],
    [
      'iptv',
      '1:0:1:0:0:0:0:0:0:0:http%3a//iptv.example/K%C3%B6ln%20TV.ts?a=1|2&b=%252F:News',
      'http://iptv.example/K%C3%B6ln%20TV.ts?a=1%7C2&b=%2F',
    ],
    [
      'streamRelay',
      `${SERVICE}http%3a//127.0.0.1%3a17999/${SERVICE.replace(/:/g, '%3a')}:A`,
      `http://box:17999/${SERVICE}`,
    ],
    ['streamRelay', SERVICE, `http://box:17999/${SERVICE}`],
  ])('sends no credentials to %s entry %s', (kind, serviceRef, url) => {
    expect(buildLiveResource({ ...connection, streamAuth: true }, { serviceRef, kind })).toEqual({
      url,
      inlineUrl: url,
      headers: {},
    });
  });

  it.each(['marker', 'bouquet', 'alternatives', 'unsupported'])(
    'has no URL for a %s row',
    (kind) => {
      expect(buildLiveResource(connection, { ...channel, kind })).toBeNull();
    },
  );

  it('carries any credentials intact, inline and as a UTF-8 header', () => {
    fc.assert(
      fc.property(fc.string({ minLength: 1 }), anyText, (username, password) => {
        const resource = buildLiveResource(
          { ...connection, streamAuth: true, username, password },
          channel,
        );
        const url = new URL(resource.inlineUrl);
        expect([
          url.host,
          decodeURIComponent(url.username),
          decodeURIComponent(url.password),
        ]).toEqual(['box:8001', username, password]);
        expect(resource.headers.Authorization).toBe(
          `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
        );
        expect(parseResourceUrl(resource.inlineUrl)).toEqual(resource);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('buildFileResource', () => {
  it.each([
    ['openwebif', '/50% Grün + Co #2&.ts', '%2F50%25%20Gr%C3%BCn%20%2B%20Co%20%232%26.ts'],
    ['dreambox', '/50%.ts', '%2F50%2525.ts'],
    ['openwebif', '/Gr\udcfcn🎬.ts', '%2FGr%EF%BF%BDn%F0%9F%8E%AC.ts'],
  ])('encodes for %s the path %j', (family, path, expected) => {
    expect(buildFileResource(connection, family, path).url).toBe(
      `http://box:80/file?file=${expected}`,
    );
  });

  it('keeps any path in its one parameter', () => {
    fc.assert(
      fc.property(anyText, (path) => {
        const { searchParams } = new URL(
          buildFileResource(connection, 'openwebif', `/${path}`).url,
        );
        expect([...searchParams]).toEqual([['file', `/${path}`]]);
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});

it("keeps any picon path on the receiver's host", () => {
  const prefix = fc.constantFrom('', '/', '//', '@', '.', ':', 'http://');
  fc.assert(
    fc.property(prefix, fc.string(), (start, rest) => {
      expect(new URL(buildPiconResource(connection, start + rest).url).origin).toBe('http://box');
    }),
    { seed: 5, numRuns: 300 },
  );
});

describe('parseResourceUrl', () => {
  it.each(['http://box/file?file=a@b.ts', 'content://10@media/video/1'])(
    'finds no credentials in %s',
    (url) => {
      expect(parseResourceUrl(url)).toEqual({ url, headers: {}, inlineUrl: url });
    },
  );
});
