import { waitUntil } from '../../tests/support/playback/wait-until';
import { splitPackets } from './media/packets';
import {
  fetchJson,
  fetchPath,
  fetchText,
  requestChannel,
  requestStream,
  startReceiver,
} from './test-support';

const AURORA = '1:0:19:1001:3E9:1:C00000:0:0:0:';

it('sends transport stream packets after an HTTP/1.0 head', async () => {
  const { head, body } = await requestChannel(await startReceiver(), 'Aurora One HD');

  expect(head).toBe(
    'HTTP/1.0 200 OK\r\nConnection: Close\r\nContent-Type: video/mpeg\r\nServer: streamserver\r\n\r\n',
  );
  expect(new Set(splitPackets(body).map((packet) => packet[0]))).toEqual(new Set([0x47]));
});

it('lists a stream until the client closes it', async () => {
  const receiver = await startReceiver();
  const { socket } = await requestChannel(receiver, 'Pulse FM');
  expect(receiver.getOpenStreams()).toMatchObject([{ channelName: 'Pulse FM' }]);

  socket.destroy();

  await waitUntil(() => receiver.getOpenStreams().length === 0);
});

it('repeats a join point only for the same seed', async () => {
  const receiver = await startReceiver();
  async function readStart(joinSeed) {
    receiver.setOptions({ joinSeed });
    return (await requestChannel(receiver, 'Pulse FM')).body.toString('hex', 0, 1880);
  }

  const first = await readStart(1);

  expect(await readStart(1)).toBe(first);
  expect(await readStart(2)).not.toBe(first);
});

it.each([
  ['', '401'],
  ['authorization: Basic eDp5\r\n', '401'],
  ['Authorization: Basic eDp5\r\n', '200'],
])('answers the header %j with %s when the stream login is on', async (headerLines, status) => {
  const receiver = await startReceiver({ streamLogin: { username: 'x', password: 'y' } });

  const { head } = await requestChannel(receiver, 'Aurora One HD', { headerLines });

  expect(head.split(' ')[1]).toBe(status);
});

it('refuses HEAD', async () => {
  const { head } = await requestChannel(await startReceiver(), 'Aurora One HD', { method: 'HEAD' });

  expect(head).toContain('400 Bad Request');
});

it('marks the packets of a scrambled service', async () => {
  const receiver = await startReceiver({ signals: { 'Pulse FM': 'scrambled' } });

  const { body } = await requestChannel(receiver, 'Pulse FM');

  expect(splitPackets(body).map((packet) => packet[3] >> 6)).toContain(2);
});

it('closes after exactly the bytes of a drop fault', async () => {
  const receiver = await startReceiver();
  receiver.injectFault('stream', { kind: 'drop', afterBytes: 1000 });

  expect((await requestChannel(receiver, 'Aurora One HD')).body).toHaveLength(1000);
});

describe('a single tuner held by a recording', () => {
  async function startBusyReceiver(mode = 'openwebif') {
    const receiver = await startReceiver({ mode, tunerCount: 1 });
    receiver.startRecording('Terra Wild HD');
    return receiver;
  }

  it('plays the same transponder', async () => {
    expect((await requestChannel(await startBusyReceiver(), 'Aurora One HD')).body[0]).toBe(0x47);
  });

  it.each([
    ['openwebif', '200', 'HTTP/1.0 400 Bad Request\r\n\r\n'],
    ['dreambox', '502', 'SERVICE ERROR:-1'],
  ])('refuses another transponder in %s mode', async (mode, status, text) => {
    const { head, body } = await requestChannel(await startBusyReceiver(mode), 'Farline News');

    expect([head.split(' ')[1], body.toString()]).toEqual([status, text]);
  });

  it('names the recording in about', async () => {
    const { info } = await fetchJson(await startBusyReceiver(), '/api/about');

    expect(info.tuners).toMatchObject([{ rec: '19.2°E / Terra Wild HD', live: '', stream: '' }]);
  });

  it('reports which services are playable', async () => {
    const receiver = await startBusyReceiver();
    const sRef = receiver.getBouquet('Favourites').reference;

    const { services } = await fetchJson(receiver, '/api/servicelistplayable', { sRef });

    expect(services.slice(0, 3).map(({ isplayable }) => isplayable)).toEqual([true, true, false]);
  });
});

describe('transcoding', () => {
  it('answers 409 while the encoder is in use', async () => {
    const { streamPort } = await startReceiver({ transcoding: 'in-process' });
    await requestStream(streamPort, `${AURORA}?bitrate=500000`);

    const { head } = await requestStream(streamPort, `${AURORA}?bitrate=500000`);

    expect(head).toContain('409 Encoder busy');
  });

  it("gives the proxy's port in the playlist for a phone", async () => {
    const receiver = await startReceiver({ transcoding: 'proxy' });

    const playlist = await fetchText(receiver, '/web/stream.m3u', { ref: AURORA, device: 'phone' });

    expect(playlist).toContain(`http://127.0.0.1:${receiver.transcodingPort}/${AURORA}\n`);
    expect((await requestStream(receiver.transcodingPort, AURORA)).body[0]).toBe(0x47);
  });

  it('redirects to an HLS playlist whose segments are transport streams', async () => {
    const receiver = await startReceiver({ hasHls: true });
    const redirect = await fetchPath(receiver, '/web/streamhls.m3u', { ref: AURORA });
    const playlistUrl = redirect.headers.get('location');
    const [segmentPath] = /^segment.+/m.exec(await (await fetch(playlistUrl)).text());

    const segment = await (await fetch(new URL(segmentPath, playlistUrl))).arrayBuffer();

    expect([redirect.status, new Uint8Array(segment)[0]]).toEqual([307, 0x47]);
  });
});

it.each(['Encore Arts', 'Harbour Webcam'])('serves the URL in the entry %s', async (name) => {
  const receiver = await startReceiver({ streamLogin: { username: 'x', password: 'y' } });
  const url = new URL(decodeURIComponent(receiver.getChannel(name).reference.split(':')[10]));

  const { body } = await requestStream(Number(url.port), url.pathname.slice(1));

  expect(body[0]).toBe(0x47);
});
