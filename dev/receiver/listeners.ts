import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import tls from 'node:tls';

import { getTlsIdentity } from './certificate';
import type { ListenOptions, ServerName } from './options';
import type { ReceiverState } from './state';
import { handleStreamSocket } from './stream/stream-server';
import { handleHttpRequest } from './web/web-server';

const SERVER_NAMES: ServerName[] = ['web', 'stream', 'transcoding', 'relay', 'iptv', 'hls'];

export interface Listeners {
  /** Binds every port, and replaces each 0 in `ports` with the port that was assigned. */
  start(): Promise<void>;
  stop(): Promise<void>;
  dropConnections(): void;
}

function createServer(
  name: ServerName,
  usesTls: boolean,
  getState: () => ReceiverState,
): net.Server {
  if (name === 'web' || name === 'hls') {
    const server = usesTls ? https.createServer(getTlsIdentity()) : http.createServer();
    return server.on('request', (request: http.IncomingMessage, response: http.ServerResponse) => {
      handleHttpRequest(getState(), name, request, response).catch((error: Error) => {
        if (!request.socket.destroyed) console.error(`Request ${request.url} failed:`, error);
        response.destroy();
      });
    });
  }
  function handleSocket(socket: net.Socket): void {
    // A client that leaves in mid-stream resets the connection.
    socket.on('error', () => socket.destroy());
    handleStreamSocket(getState(), name, socket);
  }
  return usesTls
    ? tls.createServer(getTlsIdentity(), handleSocket)
    : net.createServer(handleSocket);
}

export function createListeners(
  {
    host,
    webUsesHttps,
    streamUsesHttps,
  }: Pick<ListenOptions, 'host' | 'webUsesHttps' | 'streamUsesHttps'>,
  ports: Record<ServerName, number>,
  getState: () => ReceiverState,
): Listeners {
  const sockets = new Set<net.Socket>();
  const servers = SERVER_NAMES.map((name) => {
    const usesTls = (name === 'web' && webUsesHttps) || (name === 'stream' && streamUsesHttps);
    const server = createServer(name, usesTls, getState).on('connection', (socket) => {
      sockets.add(socket);
      socket.once('close', () => sockets.delete(socket));
    });
    return { name, server };
  });

  function dropConnections(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  async function stop(): Promise<void> {
    const closings = servers
      .filter(({ server }) => server.listening)
      .map(({ server }) => once(server.close(), 'close'));
    dropConnections();
    await Promise.all(closings);
  }

  async function start(): Promise<void> {
    try {
      for (const { name, server } of servers) {
        if (!server.listening) await once(server.listen(ports[name], host), 'listening');
        ports[name] = (server.address() as net.AddressInfo).port;
      }
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { start, stop, dropConnections };
}
