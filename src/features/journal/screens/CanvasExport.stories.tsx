import type { Meta, StoryObj } from '@storybook/react';
import { SampleCanvases, withSampleJournal } from '../../../../dev/fixtures/journalStories';
import { buildCanvas, buildTrip } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { buildJournalPages } from '../utils/journalPages';
import { CanvasExportScreenView } from './CanvasExportScreen.view';

const meta = {
  title: 'Journal/Export',
  component: CanvasExportScreenView,
  args: {
    trips: [],
    selectedTrip: undefined,
    pages: [],
    onRefreshThumbnail: undefined,
    ...createCallbacks('onSelectTrip', 'onExport', 'onBack'),
  },
} satisfies Meta<typeof CanvasExportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Populated: Story = {
  decorators: withSampleJournal,
  args: {
    trips: [
      buildTrip(),
      buildTrip({ id: 'timberline', name: 'Timberline Loop' }),
      buildTrip({ id: 'coast', name: 'Lost Coast' }),
    ],
    selectedTrip: buildTrip(),
  },
  render: args => (
    <SampleCanvases>
      {(canvases, refreshThumbnail) => (
        <CanvasExportScreenView
          {...args}
          pages={buildJournalPages(canvases)}
          onRefreshThumbnail={refreshThumbnail}
        />
      )}
    </SampleCanvases>
  ),
};

const longNamedTrip = buildTrip({
  name: 'Pacific Crest Trail, northbound from Campo to Manning Park',
});

export const LongNames: Story = {
  args: {
    trips: [longNamedTrip],
    selectedTrip: longNamedTrip,
    pages: buildJournalPages([
      buildCanvas({ title: 'The day we took the wrong ridge and found the better lake' }),
    ]),
  },
};

export const Empty: Story = {};
