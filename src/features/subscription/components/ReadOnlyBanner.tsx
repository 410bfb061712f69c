import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { LIMIT_DESCRIPTIONS } from '../utils/limits';

const TITLES = {
  activeTrips: 'This trip is read-only',
  canvases: 'Later pages are read-only',
  waypoints: 'Later waypoints are read-only',
  linedPanels: 'Lined panels are read-only',
};

interface ReadOnlyBannerProps {
  limit: keyof typeof TITLES;
  onUpgrade(): void;
  style?: StyleProp<ViewStyle>;
}

export function ReadOnlyBanner({ limit, onUpgrade, style }: ReadOnlyBannerProps): ReactNode {
  return (
    <Banner
      tone="primary"
      icon={Lock}
      title={TITLES[limit]}
      message={`${LIMIT_DESCRIPTIONS[limit]} Nothing was deleted.`}
      action={{ label: 'Upgrade', onPress: onUpgrade }}
      style={style}
    />
  );
}
