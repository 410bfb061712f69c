import { registerRootComponent } from 'expo';
import { DevSettings } from 'react-native';
import { App } from '../../App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { connectBillingToDevServer } from '../fakes/connectBillingToDevServer';
import { createFakeBilling } from '../fakes/fakeBilling';
import { BILLING_SCENARIOS, createFakeDevice } from '../fakes/fakeDevice';
import { DEV_SERVER_PORT } from '../ports';

const nativeServices = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL || `http://localhost:${DEV_SERVER_PORT}`,
  sentryDsn: undefined,
});
const device = createFakeDevice();
const services = { ...nativeServices, billing: createFakeBilling(device, nativeServices.clock) };
connectBillingToDevServer(services);

// A selection takes effect at the next verification, such as opening the subscription screen.
for (const billingScenario of BILLING_SCENARIOS) {
  DevSettings.addMenuItem(`Billing: ${billingScenario}`, () =>
    device.setState({ billingScenario }),
  );
}

registerRootComponent(() => <App services={services} />);
