import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { getRelayUrl } from './src/config/relay';
import { createNativeDeviceServices } from './src/native/createNativeDeviceServices';

// Android can start this bundle without an activity to deliver a notification event, so the
// services register their handlers here and not in a component.
const deviceServices = createNativeDeviceServices();
const relayUrl = getRelayUrl();

function Root() {
  return createElement(App, { deviceServices, relayUrl });
}

AppRegistry.registerComponent(appName, () => Root);
