import { registerRootComponent } from 'expo';
import { App } from '../../App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { DEV_SERVER_PORT } from '../ports';

const services = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://localhost:${DEV_SERVER_PORT}`,
  sentryDsn: undefined,
});

registerRootComponent(() => <App services={services} />);
