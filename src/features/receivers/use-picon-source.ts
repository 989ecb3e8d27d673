import { buildPiconResource } from '@/enigma2/web-urls';

import { buildConnection } from './receiver';
import type { ReceiverManager } from './receiver-manager';
import { useManagerValue, useReceiverClient } from './use-receivers';

interface PiconSource {
  source: { uri: string; headers: Record<string, string>; cacheKey: string } | null;
  /** False while the source lacks the credentials, so a load failure says nothing about the picon. */
  isVerified: boolean;
}

function buildPiconUrl(
  manager: ReceiverManager,
  receiverId: string | null,
  piconPath: string | null,
): string | null {
  const receiver = manager.findReceiver(receiverId);
  if (!receiver || piconPath === null) return null;
  const { location } = manager.getConnectionState(receiver.id);
  return buildPiconResource(buildConnection(receiver, location, null), piconPath).url;
}

/** Has a source before the address is verified, so that a cached image shows at once. */
export function usePiconSource(receiverId: string | null, piconPath: string | null): PiconSource {
  // Selects the URL, not the receiver, so that a status check rerenders no picon.
  const anonymousUrl = useManagerValue((manager) => buildPiconUrl(manager, receiverId, piconPath));
  const client = useReceiverClient(receiverId);
  const isVerified = client !== null;
  if (anonymousUrl === null || piconPath === null) return { source: null, isVerified };

  const { url, headers } = client
    ? buildPiconResource(client.connection, piconPath)
    : { url: anonymousUrl, headers: {} };
  return { source: { uri: url, headers, cacheKey: `${receiverId}${piconPath}` }, isVerified };
}
