import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionSheet, type SheetAction } from '../../../components/modals/ActionSheet';
import { useToday } from '../../../hooks/useClock';
import { useIsTripReadOnly } from '../../subscription/hooks/useEntitlement';
import { useUpgradePrompt } from '../../subscription/hooks/useUpgradePrompt';
import type { TripHeaderProps } from '../components/TripHeader';
import { useDeleteTrip } from './useDeleteTrip';
import { useTrip } from './useTripQueries';

interface TripHome {
  header: TripHeaderProps;
  /** Render this; it is null while the trip menu is closed. */
  menu: ReactNode;
}

/** Returns what every tab of a trip shares. `tabActions` come first in the trip menu. */
export function useTripHome(tripId: string, tabActions: readonly SheetAction[] = []): TripHome {
  const navigation = useNavigation();
  const trip = useTrip(tripId);
  const today = useToday();
  const isReadOnly = useIsTripReadOnly(tripId);
  const deleteTrip = useDeleteTrip();
  const promptUpgrade = useUpgradePrompt();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions: SheetAction[] = [
    ...tabActions,
    {
      label: 'Edit trip',
      icon: Pencil,
      onPress: () => navigation.navigate('TripEditor', { tripId }),
    },
    {
      label: 'Shift plan',
      icon: CalendarClock,
      isDisabled: isReadOnly,
      onPress: () => navigation.navigate('ShiftPlan', { tripId }),
    },
    {
      label: 'Export trip',
      icon: FolderArchive,
      onPress: () => navigation.navigate('TripExport', { tripId }),
    },
    {
      label: 'Delete trip',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteTrip(trip, () => navigation.goBack()),
    },
  ];

  return {
    header: {
      trip,
      today,
      isReadOnly,
      onBack: () => navigation.goBack(),
      onOpenMenu: () => setIsMenuOpen(true),
      onUpgrade: () => promptUpgrade({ limit: 'activeTrips', tripId }),
    },
    menu: isMenuOpen ? (
      <ActionSheet title={trip.name} actions={actions} onClose={() => setIsMenuOpen(false)} />
    ) : null,
  };
}
