import type { UseFormReturn } from 'react-hook-form';

import type { DiscoveredReceiver } from '../discovery/use-discovered-receivers';
import { DEFAULT_PORTS, type ReceiverLocation } from '../receiver';
import { parseHostInput } from './host-input';
import { formatAddress, MAX_NAME_LENGTH, type ReceiverFormValues } from './receiver-form';

export type ReceiverForm = UseFormReturn<ReceiverFormValues>;

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** Covers both ports, and moves a default web port to the other scheme's default. */
export function setUseHttps(
  form: ReceiverForm,
  location: ReceiverLocation,
  useHttps: boolean,
): void {
  const { http, https } = DEFAULT_PORTS;
  form.setValue(`${location}.useHttps`, useHttps, AS_USER_INPUT);
  form.setValue(`${location}.streamUsesHttps`, useHttps, AS_USER_INPUT);
  if (Number(form.getValues(`${location}.webPort`)) === (useHttps ? http : https)) {
    form.setValue(`${location}.webPort`, String(useHttps ? https : http), AS_USER_INPUT);
  }
}

export function setStreamUsesHttps(
  form: ReceiverForm,
  location: ReceiverLocation,
  streamUsesHttps: boolean,
): void {
  form.setValue(`${location}.streamUsesHttps`, streamUsesHttps, AS_USER_INPUT);
}

export function setStreamAuth(form: ReceiverForm, streamAuth: boolean): void {
  form.setValue('streamAuth', streamAuth, AS_USER_INPUT);
  form.trigger('username');
}

function splitHostField(form: ReceiverForm, location: ReceiverLocation): void {
  const address = form.getValues(location);
  const input = parseHostInput(address.host);
  if (!input || input.host === address.host) return;

  const { host, webPort, streamPort, useHttps = address.useHttps, username, password } = input;
  form.setValue(`${location}.host`, host, AS_USER_INPUT);
  if (useHttps !== address.useHttps) setUseHttps(form, location, useHttps);
  if (webPort) form.setValue(`${location}.webPort`, webPort, AS_USER_INPUT);
  if (streamPort) form.setValue(`${location}.streamPort`, streamPort, AS_USER_INPUT);
  if (username) form.setValue('username', username, AS_USER_INPUT);
  if (password) form.setValue('password', password, AS_USER_INPUT);
}

/** Moves the parts of a pasted URL or `host:port` into their own fields. */
export function splitHostFields(form: ReceiverForm): void {
  splitHostField(form, 'home');
  splitHostField(form, 'away');
}

export function suggestName(form: ReceiverForm, name: string): void {
  if (form.getValues('name').trim() !== '') return;
  form.setValue('name', name.slice(0, MAX_NAME_LENGTH), AS_USER_INPUT);
}

export function fillDiscoveredReceiver(
  form: ReceiverForm,
  { name, address }: DiscoveredReceiver,
): void {
  form.setValue('home', formatAddress(address), AS_USER_INPUT);
  suggestName(form, name);
}
