import { createManager } from '../../../tests/support/receiver-manager';
import { followReceiver } from './follow-receiver';

/** The session is a stub without timers, as in Android's background. */
async function interruptReceiver(status) {
  const { manager, receiver, receiverId } = await createManager();
  const store = { getState: () => ({ item: { kind: 'channel', receiverId } }), reopen: jest.fn() };
  const session = { getState: () => ({ status }), subscribe: () => jest.fn() };
  followReceiver(store, session, manager);
  await receiver.stop();
  await manager.checkReceiver(receiverId);

  async function restartReceiver() {
    await receiver.start();
    await manager.checkReceiver(receiverId);
  }

  return { reopen: store.reopen, restartReceiver };
}

it('reopens a reconnecting stream when its receiver answers again', async () => {
  const { reopen, restartReceiver } = await interruptReceiver('reconnecting');
  expect(reopen).not.toHaveBeenCalled();

  await restartReceiver();

  expect(reopen).toHaveBeenCalledTimes(1);
});

it.each(['playing', 'paused', 'failed'])(
  'does not reopen a stream with the status %s when its receiver answers again',
  async (status) => {
    const { reopen, restartReceiver } = await interruptReceiver(status);

    await restartReceiver();

    expect(reopen).not.toHaveBeenCalled();
  },
);
