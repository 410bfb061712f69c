import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Place } from '../../src/api/places';
import { listWaypoints } from '../../src/database/repositories/waypoints';
import type { PageMessage } from '../../src/features/map/bridge/messages';
import { buildPlace } from '../fixtures/mapRecords';
import { buildTrip, TRIP_ID } from '../fixtures/records';
import type { Seed } from '../fixtures/seed';
import { createTestServices, type TestServices } from './createTestServices';
import { enterText, launchApp, openTrip, runAndFlush } from './renderApp';

/** Opens the default trip's map. The backend has no detail tiles and answers each search with `places`. */
export async function renderMapTab(seed: Seed = {}, places: Place[] = [buildPlace()]) {
  const services = await createTestServices({ trips: [buildTrip()], ...seed });
  services.backend.onGet('/tiles').reply(200, []);
  services.backend.onGet('/places').reply(200, places);
  await launchApp(services);
  await openTrip('Map');
  return services;
}

/** Types `text` and waits for the search to end. */
export async function searchPlaces(text: string) {
  await enterText('Search places', text);
  await waitFor(() => expect(screen.queryAllByText('Searching…').length).toBe(0));
}

/** Performs a screen reader's action on the drag handle of the waypoint `name`. */
export function performMoveAction(name: string, actionName: 'moveUp' | 'moveDown') {
  const handle = screen.getByRole('button', { name: `Reorder ${name}` });
  return runAndFlush(() =>
    fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

export function sendFromPage({ mapPage }: TestServices, message: PageMessage) {
  return runAndFlush(() => mapPage.sendMessage(message));
}

export function listSavedWaypoints({ database }: TestServices) {
  return listWaypoints(database, TRIP_ID);
}
