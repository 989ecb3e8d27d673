import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SPECIAL_CHARACTER_LOGIN, TEST_LOGIN } from '../../../../dev/test-logins';
import { startOtherDevice } from '../../../../tests/support/other-device';
import {
  fillAddress,
  fillFields,
  launchEmptyEditor,
  pressControl,
  saveAndWaitForClose,
} from '../../../../tests/support/receiver-editor';
import { launchWithReceiver } from '../../../../tests/support/receivers';
import { startReceiver } from '../../../../tests/support/test-app';
import { trustCertificate } from '../../../../tests/support/trust-certificate';

const LOGIN_FIELDS = { Username: TEST_LOGIN.username, Password: TEST_LOGIN.password };

async function openEditorFor(options) {
  const receiver = await startReceiver(options);
  const app = await launchEmptyEditor();
  fillAddress(receiver);
  return { app, receiver };
}

describe('the fields', () => {
  it('splits a pasted URL', async () => {
    await launchEmptyEditor();

    fillFields({ Host: ' https://root:secret@Orbis.example:8443/web/about ' });

    expect(screen.getByLabelText('Host')).toHaveDisplayValue('orbis.example');
    expect(screen.getByLabelText('Web port')).toHaveDisplayValue('8443');
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('root');
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
    expect(screen.getByRole('switch', { name: 'Use HTTPS' })).toBeChecked();
  });

  it('moves the default web port to 443 with HTTPS', async () => {
    await launchEmptyEditor();

    await pressControl('Use HTTPS', 'switch');

    expect(screen.getByLabelText('Web port')).toHaveDisplayValue('443');
  });

  it('shows an error on blur and clears it on correction', async () => {
    await launchEmptyEditor();
    fillFields({ 'Web port': '70000' });
    const error = await screen.findByText('Enter a number from 1 to 65535.');

    fireEvent.changeText(screen.getByLabelText('Web port'), '7000');

    await waitFor(() => expect(error).not.toBeOnTheScreen());
  });

  it('shows every error on Save and stores nothing', async () => {
    const app = await launchEmptyEditor();

    await pressControl('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the receiver’s IP address or host name.')).toBeOnTheScreen();
    expect(await app.database.all('SELECT id FROM receivers')).toEqual([]);
  });
});

describe('Test', () => {
  it('needs no name, and suggests the model as one', async () => {
    await openEditorFor();

    await pressControl('Test');

    await screen.findByText('Connected');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Orbis S2 4K');
  });

  it('withdraws its result when a tested value changes', async () => {
    await openEditorFor();
    await pressControl('Test');
    const result = await screen.findByText('Connected');

    fillFields({ Username: 'root' });

    await waitFor(() => expect(result).not.toBeOnTheScreen());
  });

  it.each([
    [{ rejectsSubnet: true }, /This network is not allowed.*login.*VPN access/],
    [{ webLogin: TEST_LOGIN }, /Check your password.*The stream port answers/],
    [{ streamLogin: TEST_LOGIN }, /Connected.*Switch on “Use stream authentication”/],
  ])('explains a receiver with %j', async (options, expectedText) => {
    await openEditorFor(options);

    await pressControl('Test');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('names stream authentication, without the password, when only that login fails', async () => {
    await openEditorFor({ webLogin: TEST_LOGIN, streamLogin: SPECIAL_CHARACTER_LOGIN });
    fillFields(LOGIN_FIELDS);
    await pressControl('Use stream authentication', 'switch');

    await pressControl('Test');

    const result = await screen.findByRole('alert');
    expect(result).toHaveTextContent(/Connected.*Stream authentication failed/);
    expect(result).not.toHaveTextContent(new RegExp(TEST_LOGIN.password));
  });

  it.each([
    [{ webUsesHttps: true }, 'Certificate not trusted'],
    [{ webUsesHttps: false }, 'No HTTPS on this port'],
  ])('explains HTTPS to a receiver with %j', async (options, expectedTitle) => {
    await openEditorFor(options);
    await pressControl('Use HTTPS', 'switch');

    await pressControl('Test');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('offers to stream without encryption when only the web port has HTTPS', async () => {
    const { app, receiver } = await openEditorFor({ webUsesHttps: true });
    trustCertificate(receiver.getCertificate());
    await pressControl('Use HTTPS', 'switch');
    await pressControl('Test');
    await screen.findByText('Stream port has no HTTPS');
    expect(screen.getByRole('switch', { name: 'Stream without encryption' })).not.toBeChecked();

    await pressControl('Stream without encryption');

    await waitFor(() =>
      expect(screen.getByRole('alert')).toHaveTextContent(/Image version 7.4.2$/),
    );
    await saveAndWaitForClose();
    expect(await app.database.all('SELECT use_https, stream_uses_https FROM receivers')).toEqual([
      { use_https: 1, stream_uses_https: 0 },
    ]);
  });

  it('sends no credentials to either port of another device', async () => {
    const { port, requestHeaders } = await startOtherDevice();
    await launchEmptyEditor();
    fillFields({
      Host: '127.0.0.1',
      'Web port': `${port}`,
      'Stream port': `${port}`,
      ...LOGIN_FIELDS,
    });
    await pressControl('Use stream authentication', 'switch');

    await pressControl('Test');

    expect(await screen.findByText(/Another device answers/)).toBeOnTheScreen();
    expect(requestHeaders.map(({ authorization }) => authorization)).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('reports the home and the away address separately', async () => {
    const { receiver: home } = await openEditorFor();
    const away = await startReceiver();
    await home.stop();
    await pressControl('Away');
    fillFields({
      'Away host': `${away.host}:${away.webPort}`,
      'Away stream port': `${away.streamPort}`,
    });

    await pressControl('Test');

    const [homeResult, awayResult] = await screen.findAllByRole('alert');
    expect(homeResult).toHaveTextContent(/Home.*Receiver not reachable/);
    expect(awayResult).toHaveTextContent(/Away.*Connected/);
  });
});

describe('Save', () => {
  it('stores a receiver whose test fails as offline', async () => {
    const { receiver } = await openEditorFor();
    await receiver.stop();
    fillFields({ Name: 'Den' });

    await saveAndWaitForClose();

    expect(await screen.findByRole('button', { name: /^Den, Offline/ })).toBeOnTheScreen();
  });

  it('splits a URL whose field still has the focus', async () => {
    const { app, receiver } = await openEditorFor();
    fillFields({ Name: 'Den' });
    fireEvent.changeText(screen.getByLabelText('Host'), `${receiver.webUrl}/index.html`);

    await saveAndWaitForClose();

    expect(await app.database.all('SELECT host, last_status FROM receivers')).toEqual([
      { host: '127.0.0.1', last_status: 'online' },
    ]);
  });

  it('keeps the password of an edited receiver', async () => {
    const { app } = await launchWithReceiver({
      receiver: { webLogin: TEST_LOGIN },
      url: '/receivers',
    });
    await pressControl('Options for Living room');
    await pressControl('Edit');
    await screen.findByLabelText('Name');
    fillFields({ Name: 'Den' });

    await saveAndWaitForClose();

    expect(await screen.findByRole('radio', { name: 'Den, 127.0.0.1, Online' })).toBeOnTheScreen();
    expect([...app.services.secretStorage.secrets.values()]).toContain(TEST_LOGIN.password);
  });

  it('shows a failure and keeps the entries', async () => {
    const { app } = await openEditorFor();
    fillFields({ Name: 'Den', ...LOGIN_FIELDS });
    jest
      .spyOn(app.services.secretStorage, 'setSecret')
      .mockRejectedValue(new Error('Keychain is locked'));

    await pressControl('Save');

    expect(await screen.findByText('The receiver could not be saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Den');
    expect(await app.database.all('SELECT id FROM receivers')).toEqual([]);
  });
});

describe('closing with unsaved changes', () => {
  async function closeAfterTyping() {
    await launchEmptyEditor();
    fillFields({ Name: 'Den' });
    await pressControl('Close');
    await screen.findByText('Discard your changes?');
  }

  it('keeps the entries on Cancel', async () => {
    await closeAfterTyping();

    await pressControl('Cancel');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Den');
  });

  it('closes on Discard', async () => {
    await closeAfterTyping();

    await pressControl('Discard');

    expect(await screen.findByRole('heading', { name: 'Add your receiver' })).toBeOnTheScreen();
  });
});
