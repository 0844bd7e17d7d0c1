import { registerRootComponent } from 'expo';
import { unavailableBilling } from './src/account/billing';
import App from './src/App';
import { deviceServices } from './src/deviceServices';
import { createServerServices } from './src/serverServices';

const services = {
  ...createServerServices(process.env.EXPO_PUBLIC_API_URL),
  ...deviceServices,
  billing: unavailableBilling,
};

registerRootComponent(() => <App services={services} />);
