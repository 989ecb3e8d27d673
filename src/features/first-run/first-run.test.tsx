import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { TEST_LOGIN } from '../../../dev/test-logins';
import { startOtherDevice } from '../../../tests/support/other-device';
import {
  launchEmptyEditor,
  pressControl,
  saveAndWaitForClose,
} from '../../../tests/support/receiver-editor';
import { createTestApp, startReceiver } from '../../../tests/support/test-app';

async function launchFirstRun() {
  const app = await createTestApp();
  await app.launch();
  await screen.findByRole('heading', { name: 'Add your receiver' });
  return app;
}

function announceReceiver({ services }, { host, webPort, streamPort }) {
  act(() => {
    services.discovery.announceService({ type: 'web', name: 'orbis', host, port: webPort });
    services.discovery.announceService({ type: 'stream', name: 'orbis', host, port: streamPort });
  });
}

describe('the first run', () => {
  it.each(['Downloads', 'Settings'])('leaves the %s tab reachable', async (name) => {
    await launchFirstRun();

    await pressControl(name, 'tab');

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  it('opens the file picker from its link', async () => {
    const app = await launchFirstRun();
    const pickFile = jest.spyOn(app.services.filePicker, 'pickMediaFile');

    await pressControl('Play a file on this device');

    await waitFor(() => expect(pickFile).toHaveBeenCalledTimes(1));
  });
});

describe('discovery', () => {
  it.each(['openwebif', 'dreambox'])(
    'adds an announced %s receiver without typing',
    async (mode) => {
      const app = await launchFirstRun();
      announceReceiver(app, await startReceiver({ mode }));

      await pressControl(/Orbis S2 4K/);
      await saveAndWaitForClose();

      expect(await screen.findByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
      expect(app.services.discovery.subscriberCount).toBe(0);
    },
  );

  it('fills the editor with a receiver that needs a login, under its announced name', async () => {
    const receiver = await startReceiver({ webLogin: TEST_LOGIN });
    announceReceiver(await launchEmptyEditor(), receiver);

    await pressControl('orbis');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('orbis');
    expect(screen.getByLabelText('Host')).toHaveDisplayValue('127.0.0.1');
    expect(screen.getByLabelText('Web port')).toHaveDisplayValue(`${receiver.webPort}`);
    expect(screen.getByLabelText('Stream port')).toHaveDisplayValue(`${receiver.streamPort}`);
  });

  it('leaves out an announced device that is no receiver', async () => {
    const app = await launchFirstRun();
    const { port, requestHeaders } = await startOtherDevice();
    act(() =>
      app.services.discovery.announceService({
        type: 'web',
        name: 'Printer',
        host: '127.0.0.1',
        port,
      }),
    );
    await waitFor(() => expect(requestHeaders).toHaveLength(1));

    announceReceiver(app, await startReceiver());

    await screen.findByRole('button', { name: /Orbis S2 4K/ });
    expect(screen.queryByText('Printer')).not.toBeOnTheScreen();
  });

  it('explains a denied local network permission and links to the settings', async () => {
    const app = await launchFirstRun();
    act(() => app.services.discovery.denyPermission());
    await screen.findByText('Local network access is off');

    await pressControl('Allow');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
