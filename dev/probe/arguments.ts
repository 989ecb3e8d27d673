import { parseArgs } from 'node:util';

import { z } from 'zod';

import { parseServiceReference } from '@/enigma2/service-reference';
import type { ReceiverConnection } from '@/enigma2/types';
import { parseHostInput } from '@/features/receivers/editor/host-input';
import { DEFAULT_PORTS } from '@/features/receivers/receiver';

export const USAGE =
  'Usage: npm run probe -- --host HOST [--web-port PORT] [--https] [--username NAME --password PASSWORD] ' +
  'get-about | list-bouquets tv|radio | list-channels REFERENCE | list-recordings DIRECTORY';

const commandSchema = z.union([
  z.tuple([z.literal('get-about')]),
  z.tuple([z.literal('list-bouquets'), z.enum(['tv', 'radio'])]),
  z.tuple([z.literal('list-channels'), z.string().trim().refine(parseServiceReference)]),
  z.tuple([z.literal('list-recordings'), z.string().startsWith('/')]),
]);
const portSchema = z.coerce.number().int().min(1).max(65535);

export type ProbeCommand = z.infer<typeof commandSchema>;

/** Throws an error whose message names the invalid argument. */
export function parseArguments(args: string[]): {
  connection: ReceiverConnection;
  command: ProbeCommand;
} {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      host: { type: 'string' },
      'web-port': { type: 'string' },
      https: { type: 'boolean' },
      username: { type: 'string' },
      password: { type: 'string' },
    },
  });
  const hostInput = parseHostInput(values.host ?? '');
  if (!hostInput) throw new Error('--host must be a host name, an IP address or a URL');
  const { username = null, password = null } = { ...hostInput, ...values };
  if (password && !username) throw new Error('--password needs --username');
  const useHttps = values.https ?? hostInput.useHttps ?? false;
  const webPort =
    values['web-port'] ?? hostInput.webPort ?? DEFAULT_PORTS[useHttps ? 'https' : 'http'];
  return {
    connection: {
      host: hostInput.host,
      webPort: validate(portSchema, webPort, '--web-port must be between 1 and 65535'),
      useHttps,
      username,
      password,
      // No command opens a stream.
      streamPort: DEFAULT_PORTS.stream,
      streamUsesHttps: false,
      streamAuth: false,
    },
    command: validate(commandSchema, positionals, 'The command or its argument is invalid'),
  };
}

function validate<Value>(schema: z.ZodType<Value>, value: unknown, message: string): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new Error(message);
  return result.data;
}
