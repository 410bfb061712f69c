import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { showToast } from '../../../components/common/toasts';
import { useDialogs } from '../../../components/modals/dialogs';
import type { Waypoint } from '../../../database/schema/waypoints';
import { useServices } from '../../../services/ServicesContext';
import { buildMapsUrl } from '../utils/buildMapsUrl';
import { formatCoordinates } from '../utils/coordinates';
import { buildNoMapsAppDialog } from '../utils/mapDialogs';

interface WaypointHandoff {
  /** Shows the coordinates, with a copy button, when no maps app opens. */
  openMapsApp(waypoint: Waypoint): void;
  copyCoordinates(waypoint: Waypoint): void;
}

export function useWaypointHandoff(): WaypointHandoff {
  const { clipboard, links } = useServices();
  const { confirm } = useDialogs();

  function copyCoordinates(waypoint: Waypoint): void {
    clipboard.copyText(formatCoordinates(waypoint));
    showToast({ type: 'success', message: 'Coordinates copied' });
  }

  const openMapsApp = useLatestCallback(async (waypoint: Waypoint) => {
    try {
      await links.openUrl(buildMapsUrl(waypoint, Platform.OS));
    } catch {
      if (await confirm(buildNoMapsAppDialog(waypoint))) {
        copyCoordinates(waypoint);
      }
    }
  });

  return { openMapsApp, copyCoordinates };
}
