import { z } from 'zod';

import { translate } from '@/locales/translate';

import {
  DEFAULT_PORTS,
  getAddress,
  type ReceiverAddress,
  type ReceiverLocation,
  type ReceiverSettings,
} from '../receiver';
import { parseHostInput } from './host-input';

export const MAX_NAME_LENGTH = 40;
const MAX_PORT = 65535;

const addressFieldsSchema = z.object({
  host: z.string(),
  webPort: z.string(),
  streamPort: z.string(),
  useHttps: z.boolean(),
  streamUsesHttps: z.boolean(),
});

const fieldsSchema = z.object({
  name: z.string(),
  home: addressFieldsSchema,
  /** Unused while its host is blank. */
  away: addressFieldsSchema,
  username: z.string(),
  password: z.string(),
  streamAuth: z.boolean(),
});

type AddressValues = z.infer<typeof addressFieldsSchema>;
export type ReceiverFormValues = z.infer<typeof fieldsSchema>;

export interface ReceiverDraft {
  settings: ReceiverSettings;
  password: string | null;
}

function getNameError(name: string): string | null {
  const characterCount = [...name.trim()].length;
  if (characterCount === 0) return translate('receiverEditor.errors.nameMissing');
  if (characterCount <= MAX_NAME_LENGTH) return null;
  return translate('receiverEditor.errors.nameTooLong', { maximum: MAX_NAME_LENGTH });
}

function getHostError(host: string): string | null {
  if (host.trim() === '') return translate('receiverEditor.errors.hostMissing');
  return parseHostInput(host) ? null : translate('receiverEditor.errors.hostInvalid');
}

function getPortError(port: string): string | null {
  const isValid = /^\d+$/.test(port.trim()) && Number(port) >= 1 && Number(port) <= MAX_PORT;
  return isValid ? null : translate('receiverEditor.errors.portInvalid');
}

function getUsernameError({ username, password, streamAuth }: ReceiverFormValues): string | null {
  // Basic authentication ends the username at the first colon.
  if (username.includes(':')) return translate('receiverEditor.errors.usernameInvalid');
  const isMissing = username.trim() === '' && (password !== '' || streamAuth);
  return isMissing ? translate('receiverEditor.errors.usernameMissing') : null;
}

function hasAwayAddress(values: ReceiverFormValues): boolean {
  return values.away.host.trim() !== '';
}

export const receiverFormSchema = fieldsSchema.superRefine((values, context) => {
  function addError(path: string[], message: string | null): void {
    if (message !== null) context.addIssue({ code: 'custom', path, message });
  }

  addError(['name'], getNameError(values.name));
  addError(['username'], getUsernameError(values));
  const locations: ReceiverLocation[] = hasAwayAddress(values) ? ['home', 'away'] : ['home'];
  for (const location of locations) {
    addError([location, 'host'], getHostError(values[location].host));
    addError([location, 'webPort'], getPortError(values[location].webPort));
    addError([location, 'streamPort'], getPortError(values[location].streamPort));
  }
});

function parseAddress(values: AddressValues): ReceiverAddress {
  return { ...values, webPort: Number(values.webPort), streamPort: Number(values.streamPort) };
}

/** `values` have passed `receiverFormSchema`, and `splitHostFields` has cleaned their hosts. */
export function buildDraft(values: ReceiverFormValues): ReceiverDraft {
  return {
    settings: {
      ...parseAddress(values.home),
      name: values.name.trim(),
      username: values.username.trim() || null,
      streamAuth: values.streamAuth,
      remoteAddress: hasAwayAddress(values) ? parseAddress(values.away) : null,
    },
    password: values.password || null,
  };
}

const EMPTY_ADDRESS: AddressValues = {
  host: '',
  webPort: String(DEFAULT_PORTS.http),
  streamPort: String(DEFAULT_PORTS.stream),
  useHttps: false,
  streamUsesHttps: false,
};

export const EMPTY_FORM_VALUES: ReceiverFormValues = {
  name: '',
  home: EMPTY_ADDRESS,
  away: EMPTY_ADDRESS,
  username: '',
  password: '',
  streamAuth: false,
};

export function formatAddress(address: ReceiverAddress): AddressValues {
  return { ...address, webPort: String(address.webPort), streamPort: String(address.streamPort) };
}

export function buildFormValues({ settings, password }: ReceiverDraft): ReceiverFormValues {
  return {
    name: settings.name,
    home: formatAddress(getAddress(settings, 'home')),
    away: settings.remoteAddress ? formatAddress(settings.remoteAddress) : EMPTY_ADDRESS,
    username: settings.username ?? '',
    password: password ?? '',
    streamAuth: settings.streamAuth,
  };
}
