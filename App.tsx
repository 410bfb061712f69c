import type { ReactNode } from 'react';
import { AppProviders } from './src/providers/AppProviders';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
