import type { Meta, StoryObj } from '@storybook/react';
import type { ComponentProps, ReactNode } from 'react';
import { SampleCanvases, withSampleJournal } from '../../../../dev/fixtures/journalStories';
import { buildCanvas, buildTrip, TRIP_ID } from '../../../../dev/fixtures/records';
import {
  buildTripHeader,
  createCallbacks,
  withTabBar,
} from '../../../../dev/fixtures/storyHelpers';
import { useMediaAssets } from '../../media/hooks/useMediaAssets';
import { PageDetailsSheet } from '../components/PageDetailsSheet';
import { PageMenu } from '../components/PageMenu';
import { buildJournalPages } from '../utils/journalPages';
import { JournalScreenView } from './JournalScreen.view';

const FIRST_UPLOAD_STATES = ['local', 'local', 'uploading', 'failed'] as const;

function WithSampleMedia(props: ComponentProps<typeof JournalScreenView>): ReactNode {
  const assets = useMediaAssets(TRIP_ID).map((asset, index) =>
    props.hasCloudBackup
      ? { ...asset, uploadState: FIRST_UPLOAD_STATES[index] ?? ('uploaded' as const) }
      : asset,
  );
  return <JournalScreenView {...props} mediaAssets={assets} />;
}

const meta = {
  title: 'Journal/Tab',
  component: JournalScreenView,
  decorators: withTabBar('Journal'),
  args: {
    header: buildTripHeader(),
    section: 'pages',
    pages: [],
    mediaAssets: [],
    hasCloudBackup: false,
    onRefreshThumbnail: undefined,
    ...createCallbacks(
      'onSelectSection',
      'onCreateCanvas',
      'onOpenCanvas',
      'onOpenCanvasMenu',
      'onOpenMedia',
      'onTakePhoto',
      'onUpgrade',
    ),
  },
} satisfies Meta<typeof JournalScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildPagesStory(editableCount: number): Story {
  return {
    decorators: withSampleJournal,
    render: args => (
      <SampleCanvases>
        {(canvases, refreshThumbnail) => (
          <WithSampleMedia
            {...args}
            pages={buildJournalPages(canvases, editableCount)}
            onRefreshThumbnail={refreshThumbnail}
          />
        )}
      </SampleCanvases>
    ),
  };
}

export const Pages: Story = buildPagesStory(Infinity);

export const PastLimit: Story = buildPagesStory(2);

export const ReadOnlyTrip: Story = {
  ...buildPagesStory(0),
  args: { header: buildTripHeader({ isReadOnly: true }) },
};

export const NoPages: Story = {};

const canvas = buildCanvas({ title: 'The day we took the wrong ridge and found the better lake' });
const pages = buildJournalPages([
  canvas,
  buildCanvas({
    type: 'shapes',
    backgroundType: 'nightSky',
    title: 'Resupply plan',
    dayDate: '2027-03-01',
  }),
]);

export const LoadingThumbnails: Story = { args: { pages } };

export const Menu: Story = {
  render: args => (
    <>
      <JournalScreenView {...args} pages={pages} />
      <PageMenu
        canvas={canvas}
        isReadOnly={false}
        {...createCallbacks('onEditDetails', 'onDuplicate', 'onExport', 'onDelete', 'onClose')}
      />
    </>
  ),
};

export const Details: Story = {
  render: args => (
    <>
      <JournalScreenView {...args} pages={pages} />
      <PageDetailsSheet
        details={buildCanvas()}
        tripDates={buildTrip()}
        {...createCallbacks('onSave', 'onClose')}
      />
    </>
  ),
};

export const Photos: Story = {
  decorators: withSampleJournal,
  args: { section: 'photos', pages },
  render: args => <WithSampleMedia {...args} />,
};

export const PhotosBackingUp: Story = { ...Photos, args: { ...Photos.args, hasCloudBackup: true } };

export const NoPhotos: Story = { args: { section: 'photos' } };
