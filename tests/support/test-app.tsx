import { act, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import type { Database } from '@/database/database';
import { migrateDatabase } from '@/database/migrate';
import { MIGRATIONS } from '@/database/migration-list';
import { ServicesContext } from '@/services/services-context';

import { createFakeServices, type FakeServices } from '../../dev/fakes/fake-services';
import { createFakeReceiver, type FakeReceiver } from '../../dev/receiver/fake-receiver';
import { allocateReceiverPorts } from './reserved-ports';

// The router's test helpers replace Reanimated with an incomplete mock. The real one runs in Jest.
jest.dontMock('react-native-reanimated');

export interface TestApp {
  services: FakeServices;
  /** The app's own connection, already migrated. */
  database: Database;
  /** Starts the app at `url` and resolves when its first screen has rendered. */
  launch(url?: string): Promise<void>;
  /** Ends the app as the system would, keeping what it stored. */
  terminate(): Promise<void>;
}

const runningApps: TestApp[] = [];
const finishedApps: TestApp[] = [];
const runningReceivers: FakeReceiver[] = [];

afterEach(async () => {
  const apps = runningApps.splice(0);
  finishedApps.push(...apps);
  await Promise.all(apps.map((app) => app.terminate()));
  await Promise.all(runningReceivers.splice(0).map((receiver) => receiver.stop()));
});

// Files outlive their test, because an unmounted app can still have a write in flight.
afterAll(() => Promise.all(finishedApps.map((app) => app.services.dispose())));

/** Starts a stand-in receiver that stops when the test ends. */
export async function startReceiver(
  options?: Parameters<typeof createFakeReceiver>[0],
): Promise<FakeReceiver> {
  const receiver = await createFakeReceiver({ ...(await allocateReceiverPorts()), ...options });
  runningReceivers.push(receiver);
  return receiver;
}

/** A fresh installation that has not been launched yet. */
export async function createTestApp(): Promise<TestApp> {
  const fakeServices = createFakeServices();
  const database = await fakeServices.openDatabase();
  // Waiting for the disk blocks the event loop, and no test simulates a power loss.
  await database.exec('PRAGMA synchronous = OFF');
  await migrateDatabase(database, MIGRATIONS);
  const services = { ...fakeServices, openDatabase: async () => database };
  let unmount: (() => void) | undefined;

  const app: TestApp = {
    services,
    database,
    async launch(url = '/') {
      ({ unmount } = render(
        <ServicesContext value={services}>
          <ExpoRoot context={getMockContext('./src/app')} location={url} />
        </ServicesContext>,
      ));
      await waitFor(() => expect(screen.queryAllByText(/./, { hidden: true })).not.toHaveLength(0));
    },
    async terminate() {
      await act(async () => unmount?.());
      unmount = undefined;
      await services.terminateProcess();
    },
  };
  runningApps.push(app);
  return app;
}
