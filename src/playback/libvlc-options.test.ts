import { buildLibVlcOptions } from './libvlc-options';

it.each([
  [
    'live',
    { serviceId: 20 },
    {},
    ['--network-caching=280', '--stats', '--demux=ts', '--program=20'],
  ],
  ['live', { isRemote: true }, {}, ['--network-caching=1500', '--stats']],
  ['live', { isRemote: true }, { hasStalled: true }, ['--network-caching=3000', '--stats']],
  ['movie', {}, {}, ['--network-caching=1000', '--demux=avformat']],
  ['local', {}, { audioLanguage: 'de' }, ['--file-caching=300', '--audio-language=de,any']],
  ['local', {}, { audioLanguage: '--sout=x' }, ['--file-caching=300']],
] as const)('builds the options for %s %j %j', (mode, location, context, expectedOptions) => {
  expect(buildLibVlcOptions(mode, { url: '', ...location }, context)).toEqual(expectedOptions);
});
