import type { Meta, StoryObj } from '@storybook/react';
import { buildGpxWaypoint, LOOP_TRACK, LOOP_WAYPOINTS } from '../../../../../dev/fixtures/gpx';
import { buildWaypoint } from '../../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../../dev/fixtures/storyHelpers';
import type { FileImportState } from '../../../../hooks/useFileImport';
import type { Gpx } from '../../utils/parseGpx';
import { TrackPickerSheet } from '../components/TrackPickerSheet';
import { buildRouteFile, type RouteFile } from '../utils/routeFile';
import { RouteImportScreenView } from './RouteImportScreen.view';

const gpx: Gpx = {
  creator: 'GaiaGPS',
  waypoints: LOOP_WAYPOINTS,
  tracks: [{ name: 'Spray Park alternate', points: LOOP_TRACK.points.slice(200, 260) }, LOOP_TRACK],
};

function buildReadyState(
  values: Partial<Gpx> = {},
  fileName = 'wonderland-trail.gpx',
): FileImportState<RouteFile> {
  return { status: 'ready', fileName, content: buildRouteFile({ ...gpx, ...values }) };
}

const meta = {
  title: 'Route/Import',
  component: RouteImportScreenView,
  args: {
    state: buildReadyState(),
    saved: { track: null, waypoints: [] },
    allowedCount: Infinity,
    isImporting: false,
    ...createCallbacks('onPickFile', 'onImport', 'onClose'),
  },
} satisfies Meta<typeof RouteImportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { state: { status: 'idle' } } };

export const Reading: Story = { args: { state: { status: 'reading', fraction: 0.4 } } };

export const Failed: Story = {
  args: {
    state: {
      status: 'failed',
      message: 'This is a KML file. Export the route as GPX and try again.',
    },
  },
};

export const Preview: Story = {};

export const Importing: Story = { args: { isImporting: true } };

export const FreeLimit: Story = { args: { allowedCount: 5 } };

export const FreeLimitReached: Story = { args: { allowedCount: 0 } };

export const TrackOnly: Story = { args: { state: buildReadyState({ waypoints: [] }) } };

export const WaypointsOnly: Story = { args: { state: buildReadyState({ tracks: [] }) } };

export const AlreadyImported: Story = {
  args: { saved: { track: LOOP_TRACK, waypoints: LOOP_WAYPOINTS.map(buildWaypoint) } },
};

export const LongText: Story = {
  args: {
    state: buildReadyState(
      {
        tracks: [{ ...LOOP_TRACK, name: 'Wonderland Trail clockwise, final version with detours' }],
        waypoints: [
          buildGpxWaypoint(
            'Ashford general store, post office and resupply, Pierce County, Washington, USA',
            [46.7, -121.8, 540],
          ),
          ...LOOP_WAYPOINTS,
        ],
      },
      'Wonderland Trail clockwise 2027 (final, with water sources) copy 2.gpx',
    ),
  },
};

export const TrackPicker: Story = {
  render: () => {
    const { tracks } = buildRouteFile(gpx);
    return (
      <TrackPickerSheet
        fileTracks={tracks}
        savedTrack={null}
        selectedTrack={tracks[0] ?? null}
        {...createCallbacks('onSelect', 'onClose')}
      />
    );
  },
};
