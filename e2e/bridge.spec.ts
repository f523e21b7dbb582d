import { once } from 'node:events';
import { WebSocket } from 'ws';

import { startBridge } from '../dev/simulator-bridge/startBridge';
import { expect, test } from './support';

for (const origin of ['https://site.test', 'http://localhost.site.test', 'null', undefined]) {
  test(`the simulator bridge refuses the Origin header ${origin}`, async () => {
    const bridge = await startBridge(0);

    const [error] = await once(new WebSocket(`ws://127.0.0.1:${bridge.port}`, { origin }), 'error');
    bridge.stop();

    expect(error.message).toBe('Unexpected server response: 401');
  });
}
