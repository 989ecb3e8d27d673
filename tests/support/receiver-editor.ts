import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeReceiver } from '../../dev/receiver/fake-receiver';
import { pressByRole } from './press';
import { createTestApp, type TestApp } from './test-app';

/** Enters each text into the field with that label, and leaves the field. */
export function fillFields(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
}

export function fillAddress({ host, webPort, streamPort }: FakeReceiver): void {
  fillFields({ Host: host, 'Web port': String(webPort), 'Stream port': String(streamPort) });
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await pressByRole(role, name);
}

export async function saveAndWaitForClose(): Promise<void> {
  await pressControl('Save');
  await waitFor(() => expect(screen.queryByLabelText('Host')).not.toBeOnTheScreen());
}

/** Opens the editor from the first-run screen of a fresh installation. */
export async function launchEmptyEditor(): Promise<TestApp> {
  const app = await createTestApp();
  await app.launch();
  await pressControl('Add');
  await screen.findByLabelText('Host');
  return app;
}
