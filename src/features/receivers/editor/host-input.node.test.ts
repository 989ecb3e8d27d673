import { parseHostInput } from './host-input';

describe('parseHostInput', () => {
  it.each([
    ['192.168.1.40', { host: '192.168.1.40' }],
    ['  192.168.1.40\n', { host: '192.168.1.40' }],
    ['\u200e192.168.1.40', { host: '192.168.1.40' }],
    ['192.168.001.040', { host: '192.168.1.40' }],
    ['10.0.0.100', { host: '10.0.0.100' }],
    ['VU_Duo.fritz.box', { host: 'vu_duo.fritz.box' }],
    ['orbis/', { host: 'orbis' }],
    ['orbis:', { host: 'orbis' }],
    ['orbis:8080', { host: 'orbis', webPort: '8080' }],
    ['orbis:8001', { host: 'orbis', streamPort: '8001' }],
    ['orbis:99999', { host: 'orbis', webPort: '99999' }],
    ['fd00::40', { host: 'fd00::40' }],
    ['[FD00::40]', { host: 'fd00::40' }],
    ['[fd00::40]:8080', { host: 'fd00::40', webPort: '8080' }],
    ['http://orbis/#tv', { host: 'orbis', webPort: '80', useHttps: false }],
    ['HTTPS://orbis', { host: 'orbis', webPort: '443', useHttps: true }],
    [
      'https://[fd00::40]:8443/web/about?a=b@c',
      { host: 'fd00::40', webPort: '8443', useHttps: true },
    ],
    ['http://orbis:18001/1:0:19:283D:3FB:1:C00000:0:0:0:', { host: 'orbis', streamPort: '18001' }],
    ['root:p%40ss@orbis', { host: 'orbis', username: 'root', password: 'p@ss' }],
    ['root:50%@x@orbis', { host: 'orbis', username: 'root', password: '50%@x' }],
  ])('reads %j', (text, expected) => {
    expect(parseHostInput(text)).toEqual(expected);
  });

  it.each([
    '',
    ' ',
    'http://',
    'ftp://orbis',
    'living room',
    '192.168.1',
    '192.168.1.256',
    '192,168,1,40',
    'orbis..local',
    '-orbis',
    'orbis:port',
    'fd00::40::1',
    '[fd00::40',
    '/web/about',
  ])('rejects %j', (text) => {
    expect(parseHostInput(text)).toBeNull();
  });
});
