import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/ui/Banner';
import type { AlertPermission } from '../../../services/alerts';

interface AlertPermissionBannerProps {
  permission: AlertPermission;
  onRequestPermission(): void;
  onOpenSettings(): void;
  onOpenExactTimingSettings(): void;
}

/** Says why alerts cannot arrive, or may be late. Renders nothing when both are permitted. */
export function AlertPermissionBanner({
  permission,
  onRequestPermission,
  onOpenSettings,
  onOpenExactTimingSettings,
}: AlertPermissionBannerProps): ReactNode {
  if (permission.status !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message="Allow them to get your alerts."
        action={
          permission.status === 'denied'
            ? { label: 'Settings', onPress: onOpenSettings }
            : { label: 'Allow', onPress: onRequestPermission }
        }
      />
    );
  }
  if (!permission.hasExactTiming) {
    return (
      <Banner
        tone="warning"
        icon={AlarmClock}
        title="Alerts may be late"
        message="Allow alarms for exact timing."
        action={{ label: 'Settings', onPress: onOpenExactTimingSettings }}
      />
    );
  }
  return null;
}
