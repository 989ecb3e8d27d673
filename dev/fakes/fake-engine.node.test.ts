import { createFakeReceiver, type FakeReceiver } from '../receiver/fake-receiver';
import { createFakeEngine, type FakeEngine } from './fake-engine';

let receiver: FakeReceiver;
let engine: FakeEngine;

/** Resolves with the event types up to and including `lastType`. */
function openChannel(lastType: string, onTime = () => {}): Promise<string[]> {
  const url = `${receiver.streamUrl}/${receiver.getChannel('Aurora One HD').reference}`;
  const types: string[] = [];
  return new Promise((resolve) => {
    engine.open({ sessionId: 1, url, libVlcOptions: [], isMuted: false }, ({ type }) => {
      types.push(type);
      if (type === 'time') onTime();
      if (type === lastType) resolve([...types]);
    });
  });
}

beforeEach(async () => {
  receiver = await createFakeReceiver();
  engine = createFakeEngine('libVlc');
  engine.setViewMounted(true);
});

afterEach(async () => {
  await engine.stop();
  await receiver.stop();
});

it('holds a stream and emits events in the order of libVLC', async () => {
  await expect(openChannel('time')).resolves.toEqual(['resumed', 'tracks', 'time']);
  expect(receiver.getOpenStreams()).toHaveLength(1);
});

it('reports a refusal as an error', async () => {
  receiver.injectFault('stream', { kind: 'status', status: 503 });

  await expect(openChannel('error')).resolves.toEqual(['error']);
});

it('reports a dropped connection as the end of the media', async () => {
  await expect(openChannel('ended', () => receiver.dropStreams())).resolves.not.toContain('error');
});
