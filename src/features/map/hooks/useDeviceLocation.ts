import { useMutation } from '@tanstack/react-query';
import { useDialogs } from '../../../components/modals/dialogs';
import { useServices } from '../../../services/ServicesContext';
import type { Coordinates } from '../../../utils/geodesy';
import { LOCATION_DENIED_DIALOG, NO_LOCATION_FIX_DIALOG } from '../utils/mapDialogs';

interface DeviceLocation {
  /** The result of the latest request. */
  location: Coordinates | null;
  isLocating: boolean;
  /** Shows a dialog, instead of calling `onFound`, when there is no permission or no fix. */
  requestLocation(onFound: (location: Coordinates) => void): void;
}

export function useDeviceLocation(): DeviceLocation {
  const { geolocation, links } = useServices();
  const { confirm } = useDialogs();
  const { data, isPending, mutate } = useMutation({
    mutationFn: () => geolocation.getCurrentLocation(),
  });

  function requestLocation(onFound: (location: Coordinates) => void): void {
    mutate(undefined, {
      async onSuccess(result) {
        if (result.status === 'found') {
          onFound(result.coordinates);
        } else if (result.status === 'denied' && (await confirm(LOCATION_DENIED_DIALOG))) {
          await links.openAppSettings();
        } else if (result.status === 'unavailable' && (await confirm(NO_LOCATION_FIX_DIALOG))) {
          requestLocation(onFound);
        }
      },
    });
  }

  return {
    location: data?.status === 'found' ? data.coordinates : null,
    isLocating: isPending,
    requestLocation,
  };
}
