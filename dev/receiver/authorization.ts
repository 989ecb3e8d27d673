import { Buffer } from 'node:buffer';

import type { Login } from '../test-logins';

export function matchesLogin(authorization: string | undefined, login: Login): boolean {
  const credentials = Buffer.from(`${login.username}:${login.password}`).toString('base64');
  return authorization === `Basic ${credentials}`;
}
