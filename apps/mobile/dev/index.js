import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { name as appName } from '../app.json';
import App from '../src/App';
import { createNativeServices } from '../src/services/createNativeServices';
import { createControls } from './fakes/createControls';
import { createFakeBilling } from './fakes/createFakeBilling';

const DEV_SERVER_PORT = 3000;

/**
 * The dev server runs beside Metro, so the host that served this bundle also reaches it. An iPhone
 * that cannot reach Metro loads an embedded bundle, whose `scriptURL` has no host.
 */
function getDevServerUrl() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:${DEV_SERVER_PORT}`;
}

const nativeServices = createNativeServices({ serverUrl: getDevServerUrl() });
const { clock, storage } = nativeServices;
const services = {
  ...nativeServices,
  billing: createFakeBilling({ clock, storage, controls: createControls() }),
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
