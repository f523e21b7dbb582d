import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';

import { startSimulator } from './simulatorProcess';

const LOCALHOST_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Answers each JSON array of inputs with a JSON array of outputs. */
function serveConnection(socket: WebSocket): void {
  const simulator = startSimulator();
  socket.on('close', simulator.stop);
  socket.on('error', console.error);
  socket.on('message', async (data) => {
    try {
      socket.send(JSON.stringify(await simulator.sendInputs(JSON.parse(String(data)))));
    } catch (error) {
      console.error(error);
      socket.close();
    }
  });
}

/** Gives each WebSocket from a localhost page a simulator of its own. Port 0 picks a free port. */
export async function startBridge(port: number): Promise<{ port: number; stop(): void }> {
  const server = new WebSocketServer({
    host: '127.0.0.1',
    port,
    verifyClient: ({ origin }: { origin: string }) => LOCALHOST_ORIGIN_PATTERN.test(origin),
  });
  server.on('connection', serveConnection);
  await once(server, 'listening');
  return { port: (server.address() as AddressInfo).port, stop: () => server.close() };
}
