import { createReceiverClient } from '@/enigma2/receiver-client';
import { isReceiverError } from '@/enigma2/receiver-error';

import { parseArguments, USAGE } from './arguments';
import { runCommand } from './commands';

interface ProbeResult {
  exitCode: 0 | 1;
  output: unknown;
}

export async function runProbe(args: string[]): Promise<ProbeResult> {
  let probeArguments: ReturnType<typeof parseArguments>;
  try {
    probeArguments = parseArguments(args);
  } catch (error) {
    return createFailure('usage', `${(error as Error).message}\n${USAGE}`);
  }
  try {
    const client = createReceiverClient(probeArguments.connection);
    return { exitCode: 0, output: await runCommand(client, probeArguments.command) };
  } catch (error) {
    if (!isReceiverError(error)) return createFailure('unknown', String(error));
    const hasDetail = error.kind !== 'refused' && error.receiverText !== null;
    return createFailure(
      error.kind,
      hasDetail ? `${error.message}: ${error.receiverText}` : error.message,
    );
  }
}

function createFailure(kind: string, message: string): ProbeResult {
  return { exitCode: 1, output: { error: { kind, message } } };
}
