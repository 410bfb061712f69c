import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { shadows, spacing } from '../../../theme/tokens';

interface MapNoticesProps {
  isOffline: boolean;
  isLocating: boolean;
  onRetry(): void;
}

export function MapNotices({ isOffline, isLocating, onRetry }: MapNoticesProps): ReactNode {
  return (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          icon={WifiOff}
          message="Map needs internet"
          action={{ label: 'Retry', onPress: onRetry }}
          style={styles.banner}
        />
      )}
      {isLocating && (
        <Banner
          tone="primary"
          icon={LocateFixed}
          message="Finding your location…"
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginTop: spacing.xs, boxShadow: shadows.floating },
});
