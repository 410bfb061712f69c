import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { FREE_LIMITS } from '../utils/limits';

const TEXTS = {
  activeTrips: {
    title: 'This trip is read-only',
    message: `Free includes ${FREE_LIMITS.activeTrips} active trip. Nothing was deleted.`,
  },
  canvases: {
    title: 'Later pages are read-only',
    message: `Free includes ${FREE_LIMITS.canvases} canvases per trip. Nothing was deleted.`,
  },
  waypoints: {
    title: 'Later waypoints are read-only',
    message: `Free includes ${FREE_LIMITS.waypoints} waypoints per trip. Nothing was deleted.`,
  },
  linedPanels: {
    title: 'Lined panels are read-only',
    message: 'They need a subscription. Nothing was deleted.',
  },
};

interface ReadOnlyBannerProps {
  limit: keyof typeof TEXTS;
  onUpgrade(): void;
  style?: StyleProp<ViewStyle>;
}

export function ReadOnlyBanner({ limit, onUpgrade, style }: ReadOnlyBannerProps): ReactNode {
  return (
    <Banner
      tone="primary"
      icon={Lock}
      {...TEXTS[limit]}
      action={{ label: 'Upgrade', onPress: onUpgrade }}
      style={style}
    />
  );
}
