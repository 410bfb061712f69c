import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <App services={services} />);
