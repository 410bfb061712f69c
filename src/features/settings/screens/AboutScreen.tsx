import type { ReactNode } from 'react';
import { version } from '../../../../package.json';
import { showToast } from '../../../components/common/toasts';
import type { RootScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { AboutScreenView } from './AboutScreen.view';

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { links } = useServices();

  function openUrl(url: string): void {
    links.openUrl(url).catch(() => showToast({ type: 'error', message: `Couldn’t open ${url}` }));
  }

  return (
    <AboutScreenView version={version} onOpenUrl={openUrl} onBack={() => navigation.goBack()} />
  );
}
