import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Skia needs CanvasKit on import.
  registerRootComponent(require('./DevApp').DevApp);
});
