import type { Meta, StoryObj } from '@storybook/react';
import { SampleCanvases, withSampleJournal } from '../../../../dev/fixtures/journalStories';
import { buildTrip } from '../../../../dev/fixtures/records';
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

export const Empty: Story = {};
