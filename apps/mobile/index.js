import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import App from './src/App';
import { SERVER_URL } from './src/config/serverUrl';
import { createNativeServices } from './src/services/createNativeServices';

const services = createNativeServices({ serverUrl: SERVER_URL });

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
