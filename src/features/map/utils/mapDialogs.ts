import type { ConfirmationOptions } from '../../../components/modals/dialogs';
import type { Waypoint } from '../../../database/schema/waypoints';
import { formatCoordinates } from './coordinates';

export const LOCATION_DENIED_DIALOG: ConfirmationOptions = {
  type: 'warning',
  title: 'Location is off for Ridgenote',
  message: 'Allow precise location in Settings to see where you are and add a waypoint there.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

export const NO_LOCATION_FIX_DIALOG: ConfirmationOptions = {
  type: 'warning',
  title: 'Couldn’t find your location',
  message: 'Check that precise location is switched on, and move to where you can see more sky.',
  confirmLabel: 'Retry',
};

export function buildDuplicateDialog(name: string): ConfirmationOptions {
  return {
    type: 'info',
    title: 'Already added',
    message: `${name} is already a waypoint of this trip. Add it again if your route comes back to it.`,
    confirmLabel: 'Add as return visit',
  };
}

export function buildNoMapsAppDialog(waypoint: Waypoint): ConfirmationOptions {
  return {
    type: 'info',
    title: 'No maps app found',
    message: `${waypoint.name} is at\n${formatCoordinates(waypoint)}`,
    confirmLabel: 'Copy',
    cancelLabel: 'Close',
  };
}
