import type { Decorator, Meta, StoryObj } from '@storybook/react';
import FileDown from 'lucide-react-native/icons/file-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { useEffect, type ReactNode } from 'react';
import {
  buildLoopTrack,
  buildPlace,
  buildTrailWaypoints,
} from '../../../../dev/fixtures/mapRecords';
import { buildWaypoint } from '../../../../dev/fixtures/records';
import {
  buildTripHeader,
  createCallbacks,
  withTabBar,
} from '../../../../dev/fixtures/storyHelpers';
import { useDialogs, type ConfirmationOptions } from '../../../components/modals/dialogs';
import { EditWaypointSheet } from '../components/EditWaypointSheet';
import { NewWaypointSheet } from '../components/NewWaypointSheet';
import { useMapPage, type MapPage } from '../hooks/useMapPage';
import type { PlaceSearch } from '../hooks/usePlaceSearch';
import { measureRoute } from '../route/utils/measureRoute';
import { buildTrail } from '../route/utils/trail';
import {
  buildDuplicateDialog,
  buildNoMapsAppDialog,
  LOCATION_DENIED_DIALOG,
  NO_LOCATION_FIX_DIALOG,
} from '../utils/mapDialogs';
import { MapScreenView, type MapScreenViewProps } from './MapScreen.view';

const NOTE = 'The food cache is in the bin behind the patrol cabin.';
const LONG_NAME = 'Upper Palisades Lake backcountry campsite and seasonal ranger patrol cabin';

const waypoints = buildTrailWaypoints(9, 3).map(waypoint =>
  waypoint.order === 4 ? { ...waypoint, elevationMeters: 1502, note: NOTE } : waypoint,
);
const longWaypoints = buildTrailWaypoints(3, 1).map(waypoint => ({
  ...waypoint,
  name: LONG_NAME,
  note: `${NOTE} `.repeat(3),
}));

const lakes = [
  buildPlace({
    id: 'crystal',
    name: 'Crystal Lake',
    lat: 46.9056,
    lon: -121.5069,
    elevationMeters: 1777,
  }),
  buildPlace({
    id: 'snow',
    name: 'Snow Lake',
    lat: 46.7576,
    lon: -121.6981,
    elevationMeters: 1426,
  }),
  buildPlace({
    id: 'summit',
    name: 'Summit Lake',
    lat: 47.0401,
    lon: -121.8318,
    elevationMeters: 1658,
  }),
  buildPlace({
    id: 'camp',
    name: 'Lake Eleanor Camp',
    kind: 'campsite',
    lat: 46.9918,
    lon: -121.6565,
  }),
].map(place => ({ ...place, region: 'Washington' }));

const track = buildLoopTrack(waypoints);

function buildSearch(values: Partial<PlaceSearch> = {}): PlaceSearch {
  return {
    text: '',
    status: 'idle',
    places: [],
    ...createCallbacks('setText', 'retrySearch'),
    ...values,
  };
}

function MapStory({
  pageStatus,
  ...viewProps
}: Omit<MapScreenViewProps, 'page'> & { pageStatus?: MapPage['status'] }): ReactNode {
  const page = useMapPage(createCallbacks('onSelect', 'onMove', 'onTileError'));
  return <MapScreenView {...viewProps} page={{ ...page, status: pageStatus ?? page.status }} />;
}

function Confirmation({ options }: { options: ConfirmationOptions }): ReactNode {
  const { confirm } = useDialogs();
  useEffect(() => {
    confirm(options);
  }, [confirm, options]);
  return null;
}

/** Shows `overlay` above the tab and its tab bar. */
function withOverlay(overlay: ReactNode): Decorator {
  return function OverlayDecorator(Story) {
    return (
      <>
        <Story />
        {overlay}
      </>
    );
  };
}

const meta = {
  title: 'Map/Tab',
  component: MapStory,
  decorators: [withTabBar('Map')],
  args: {
    header: buildTripHeader(),
    archives: [],
    waypoints,
    track: null,
    route: null,
    search: buildSearch(),
    selection: null,
    location: null,
    editableCount: Infinity,
    isOffline: false,
    isLocating: false,
    routeActions: [
      { label: 'Add my location', icon: LocateFixed },
      { label: 'Add by coordinates', icon: MapPinPlus },
      { label: 'Import GPX', icon: FileDown },
    ].map(action => ({ ...action, ...createCallbacks('onPress') })),
    rowCallbacks: createCallbacks('onOpen', 'onNavigate', 'onSetVisited', 'onMove'),
    detailCallbacks: createCallbacks(
      'onEdit',
      'onMarkVisitedThrough',
      'onAddReturnVisit',
      'onCopyCoordinates',
      'onDelete',
    ),
    ...createCallbacks(
      'onChangeSearchText',
      'onOpenPlace',
      'onAddPlace',
      'onAddDroppedPin',
      'onCloseCard',
      'onSnapshot',
      'onLocate',
      'onRetryMap',
    ),
  },
} satisfies Meta<typeof MapStory>;

export default meta;
type Story = StoryObj<typeof meta>;

const lakeSearch = buildSearch({ text: 'lake', status: 'found', places: lakes });
const sheetCallbacks = createCallbacks('onSave', 'onClose');

export const Populated: Story = {};

export const FewWaypoints: Story = { args: { waypoints: buildTrailWaypoints(4, 2) } };

export const WithTrack: Story = {
  args: { track, route: measureRoute(buildTrail(track.points), waypoints) },
};

export const Empty: Story = { args: { waypoints: [] } };

export const AllVisited: Story = { args: { waypoints: buildTrailWaypoints(5, 5) } };

export const LongText: Story = { args: { waypoints: longWaypoints } };

export const Loading: Story = { args: { pageStatus: 'loading' } };

export const Failed: Story = { args: { pageStatus: 'failed' } };

export const Offline: Story = { args: { isOffline: true } };

export const Locating: Story = { args: { isLocating: true } };

export const Located: Story = { args: { location: { lat: 46.9156, lon: -121.9334 } } };

export const ReadOnlyWaypoints: Story = {
  args: { waypoints: buildTrailWaypoints(9, 5), editableCount: 5 },
};

export const ReadOnlyTrip: Story = {
  args: {
    header: buildTripHeader({ isReadOnly: true }),
    waypoints: buildTrailWaypoints(5, 1),
    editableCount: 0,
  },
};

export const Searching: Story = {
  args: { search: buildSearch({ text: 'lake', status: 'searching' }) },
};

export const SearchResults: Story = { args: { search: lakeSearch } };

export const SearchNoResults: Story = {
  args: { search: buildSearch({ text: 'xyzzy', status: 'noResults' }) },
};

export const SearchTimeout: Story = {
  args: { search: buildSearch({ text: 'lake', status: 'timeout' }) },
};

export const SearchTooLong: Story = {
  args: { search: buildSearch({ text: `${LONG_NAME} ${LONG_NAME}`, status: 'tooLong' }) },
};

export const SearchRateLimited: Story = {
  args: { search: buildSearch({ text: 'lake', status: 'rateLimited' }) },
};

export const SearchOffline: Story = {
  args: { isOffline: true, search: buildSearch({ text: 'lake', status: 'offline' }) },
};

export const PlaceCard: Story = {
  args: { search: lakeSearch, selection: { type: 'place', id: 'crystal' } },
};

export const DroppedPin: Story = {
  args: { selection: { type: 'droppedPin', coordinates: { lat: 46.8355, lon: -121.7627 } } },
};

export const WaypointCard: Story = { args: { selection: { type: 'waypoint', id: 'waypoint-4' } } };

export const WaypointCardLongText: Story = {
  args: { waypoints: longWaypoints, selection: { type: 'waypoint', id: 'waypoint-2' } },
};

export const WaypointCardReadOnly: Story = {
  args: { editableCount: 5, selection: { type: 'waypoint', id: 'waypoint-6' } },
};

export const NewWaypoint: Story = {
  decorators: [
    withOverlay(
      <NewWaypointSheet defaultName="Waypoint 10" coordinates={null} {...sheetCallbacks} />,
    ),
  ],
};

export const EditWaypoint: Story = {
  decorators: [
    withOverlay(
      <EditWaypointSheet
        waypoint={buildWaypoint({ order: 4, note: NOTE })}
        waypointCount={9}
        {...sheetCallbacks}
      />,
    ),
  ],
};

export const AlreadyAdded: Story = {
  decorators: [withOverlay(<Confirmation options={buildDuplicateDialog('Longmire')} />)],
};

export const NoMapsApp: Story = {
  decorators: [withOverlay(<Confirmation options={buildNoMapsAppDialog(buildWaypoint())} />)],
};

export const LocationDenied: Story = {
  decorators: [withOverlay(<Confirmation options={LOCATION_DENIED_DIALOG} />)],
};

export const NoLocationFix: Story = {
  decorators: [withOverlay(<Confirmation options={NO_LOCATION_FIX_DIALOG} />)],
};
