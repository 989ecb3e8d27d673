import { screen, waitFor } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../dev/test-logins';
import { setAppState } from '../support/app-state';
import { fillFields, pressControl, saveAndWaitForClose } from '../support/receiver-editor';
import { launchWithReceiver } from '../support/receivers';

describe.each(['openwebif', 'dreambox'])('a wrong password in %s mode', (mode) => {
  async function launchWithWrongPassword() {
    const setup = await launchWithReceiver({
      receiver: { mode, webLogin: TEST_LOGIN },
      settings: { password: 'wrong' },
    });
    await screen.findByLabelText('Password');
    return setup;
  }

  it('opens the editor with a banner and the password field focused', async () => {
    await launchWithWrongPassword();

    expect(screen.getByRole('heading', { name: 'Edit receiver' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /Check your password/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveProp('autoFocus', true);
  });

  it('shows the auth error on the TV tab, and does not open the editor again', async () => {
    const { receiver } = await launchWithWrongPassword();
    await pressControl('Close');
    await screen.findByRole('button', { name: /^Living room, Auth error/ });
    await setAppState('background');
    await setAppState('active');
    receiver.clearRequests();

    await pressControl('Retry');

    await waitFor(() =>
      expect(
        receiver.getRequests('getservices').length + receiver.getRequests('about').length,
      ).toBeGreaterThan(0),
    );
    expect(await screen.findByText('Check your password')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });

  it('does not open the editor again after the wrong password was saved', async () => {
    await launchWithWrongPassword();

    await saveAndWaitForClose();

    expect(await screen.findByText('Check your password')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
  });

  it('lists the channels once the password is corrected', async () => {
    await launchWithWrongPassword();
    fillFields({ Password: TEST_LOGIN.password });

    await saveAndWaitForClose();

    expect(await screen.findByRole('button', { name: /Aurora One HD/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Living room, Online/ })).toBeOnTheScreen();
  });
});
