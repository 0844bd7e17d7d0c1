import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import App from '../src/App';
import { createServerServices } from '../src/serverServices';
import { fakeBilling } from './fakeBilling';
import { createFakeLocation } from './fakeLocation';
import SandboxStoreDialog from './SandboxStoreDialog';

const SERVER_PORT = 8080;

// require() keeps the browser from evaluating react-native-maps, and the phone from evaluating Leaflet.
const platformServices =
  Platform.OS === 'web'
    ? require('./preview/previewServices').previewServices
    : require('../src/deviceServices').deviceServices;

function getServerUrl() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${host}:${SERVER_PORT}`;
}

const services = {
  ...createServerServices(process.env.EXPO_PUBLIC_API_URL || getServerUrl()),
  ...platformServices,
  billing: fakeBilling,
};
if (process.env.EXPO_PUBLIC_FAKE_LOCATION) {
  services.location = createFakeLocation(process.env.EXPO_PUBLIC_FAKE_LOCATION);
}

registerRootComponent(() => (
  <>
    <App services={services} />
    <SandboxStoreDialog />
  </>
));
