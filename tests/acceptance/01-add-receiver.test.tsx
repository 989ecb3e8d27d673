import { screen } from '@testing-library/react-native';

import { TEST_LOGIN } from '../../dev/test-logins';
import {
  fillAddress,
  fillFields,
  launchEmptyEditor,
  pressControl,
  saveAndWaitForClose,
} from '../support/receiver-editor';
import { startReceiver } from '../support/test-app';

describe.each(['openwebif', 'openwebif-old', 'dreambox'])(
  'adding a receiver in %s mode',
  (mode) => {
    it('shows the model and version after Test, and the bouquets after Save', async () => {
      const receiver = await startReceiver({ mode, webLogin: TEST_LOGIN });
      await launchEmptyEditor();
      fillAddress(receiver);
      fillFields({
        Name: 'Living room',
        Username: TEST_LOGIN.username,
        Password: TEST_LOGIN.password,
      });

      await pressControl('Test');

      expect(await screen.findByText('Connected')).toBeOnTheScreen();
      expect(screen.getByText(/Orbis S2 4K/)).toBeOnTheScreen();
      expect(screen.getByText('Image version 7.4.2')).toBeOnTheScreen();

      await saveAndWaitForClose();

      expect(await screen.findByRole('tab', { name: 'Favourites' })).toBeOnTheScreen();
      expect(screen.getByRole('tab', { name: 'Sport' })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Living room, Online/ })).toBeOnTheScreen();
    });
  },
);
