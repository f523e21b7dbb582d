import { DEFAULT_BRIDGE_PORT } from './protocol';
import { buildSimulator, isSwiftInstalled } from './simulatorProcess';
import { startBridge } from './startBridge';

if (!isSwiftInstalled()) {
  console.error('npm run dev:watch requires Swift 6, and `swift` is not on PATH.');
  process.exit(1);
}

buildSimulator();
void startBridge(DEFAULT_BRIDGE_PORT).then(({ port }) => {
  console.log(`The watch simulator is listening on ws://127.0.0.1:${port}.`);
  console.log('Run `npm run dev` too, and set "Watch app" to "Simulator" in the panel.');
});
