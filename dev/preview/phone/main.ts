import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { RELAY_PATH } from '../relayPath';
import { createPreviewDevice } from './createPreviewDevice';
import { loadInterfaceFonts } from './fonts';
import './phone.css';

const deviceServices = createPreviewDevice();
window.device = deviceServices;
window.parent.configureDevice?.(deviceServices);

// The gesture handler pans only for a trackpad, which it recognises by a delta off the 120 grid.
// It takes a delta for the finger's move, the opposite of a scroll, and spends a gesture's first
// event on activation, so an empty one precedes each turn of the wheel.
addEventListener(
  'wheel',
  event => {
    Object.defineProperties(event, {
      wheelDeltaY: { value: 1 },
      deltaX: { value: -event.deltaX },
      deltaY: { value: -event.deltaY },
    });
    if (event.isTrusted) {
      const { clientX, clientY } = event;
      event.target?.dispatchEvent(new WheelEvent('wheel', { bubbles: true, clientX, clientY }));
    }
  },
  { capture: true },
);

await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), loadInterfaceFonts()]);
// Skia reads the CanvasKit global when its module loads.
const { App } = await import('../../../src/app/App');

const relayUrl = location.origin + RELAY_PATH;
AppRegistry.registerComponent(
  'Roamtab',
  () => () => createElement(App, { deviceServices, relayUrl }),
);
AppRegistry.runApplication('Roamtab', { rootTag: document.getElementById('root') });
