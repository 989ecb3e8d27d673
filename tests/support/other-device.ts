import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type Server } from 'node:http';

export interface OtherDevice {
  port: number;
  requestHeaders: IncomingHttpHeaders[];
}

const runningServers: Server[] = [];

afterEach(() => {
  for (const server of runningServers.splice(0)) {
    server.close();
    server.closeAllConnections();
  }
});

/** A web server on loopback that is no receiver, and asks for a login as a router does. */
export async function startOtherDevice(port = 0): Promise<OtherDevice> {
  const requestHeaders: IncomingHttpHeaders[] = [];
  const server = createServer((request, response) => {
    requestHeaders.push(request.headers);
    response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Router"', Connection: 'close' });
    response.end();
  });
  runningServers.push(server);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The server has no TCP address');
  return { port: address.port, requestHeaders };
}
