import { buildPiconResource } from '@/enigma2/web-urls';

import { buildConnection } from './receiver';
import { useReceiver, useReceiverClient, useReceiverLocation } from './use-receivers';

interface PiconSource {
  source: { uri: string; headers: Record<string, string>; cacheKey: string } | null;
  /** False while the source lacks the credentials, so a load failure says nothing about the picon. */
  isVerified: boolean;
}

/** Has a source before the address is verified, so that a cached image shows at once. */
export function usePiconSource(receiverId: string | null, piconPath: string | null): PiconSource {
  const receiver = useReceiver(receiverId);
  const client = useReceiverClient(receiverId);
  const location = useReceiverLocation(receiverId);
  const isVerified = client !== null;
  if (!receiver || piconPath === null) return { source: null, isVerified };

  const connection =
    client?.connection ?? buildConnection({ ...receiver, username: null }, location, null);
  const { url, headers } = buildPiconResource(connection, piconPath);
  return { source: { uri: url, headers, cacheKey: `${receiver.id}${piconPath}` }, isVerified };
}
