import type { Meta, StoryObj } from '@storybook/react';
import { buildMediaAsset, TIME_ZONE } from '../../../../dev/fixtures/records';
import { createCallbacks, withPreparation } from '../../../../dev/fixtures/storyHelpers';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { CaptionSheet } from '../components/CaptionSheet';
import { MediaViewerScreenView } from './MediaViewerScreen.view';

const photo = buildMediaAsset({
  filter: 'vivid',
  caption: 'Snow in August, on the way to Mowich Lake',
});
const photoWithoutFile = buildMediaAsset();
const assets = [photoWithoutFile, photo, buildMediaAsset({ localPath: photo.localPath })];

const meta = {
  title: 'Media/Viewer',
  component: MediaViewerScreenView,
  decorators: withPreparation(async ({ bundledImages, files }) => {
    const { source } = COVER_PHOTOS['alpine-trail'];
    const bytes = await bundledImages.readJpeg({ source, x: 180, y: 0, width: 810, height: 1080 });
    files.writeBytes(files.getDocumentPath(photo.localPath), bytes);
  }),
  args: {
    assets,
    asset: photo,
    timeZone: TIME_ZONE,
    uploadStatus: 'phoneOnly',
    isReadOnly: false,
    ...createCallbacks(
      'onIndexChange',
      'onShare',
      'onEditCaption',
      'onUseAsCover',
      'onDelete',
      'onOpenBackup',
      'onUpgrade',
      'onClose',
    ),
  },
} satisfies Meta<typeof MediaViewerScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Photo: Story = {};

export const WaitingForBackup: Story = { args: { uploadStatus: 'local' } };

export const BackedUp: Story = { args: { uploadStatus: 'uploaded' } };

export const MissingFile: Story = { args: { asset: photoWithoutFile, uploadStatus: 'failed' } };

export const ReadOnly: Story = { args: { isReadOnly: true } };

const longPhoto = {
  ...photo,
  caption:
    'The last switchbacks below the pass, where we finally saw the snowfield that the ranger had warned us about, and decided to eat lunch before thinking about it any further.',
};

export const LongCaption: Story = {
  args: { assets: [longPhoto], asset: longPhoto, uploadStatus: 'uploading' },
};

export const EditingCaption: Story = {
  render: args => (
    <>
      <MediaViewerScreenView {...args} />
      <CaptionSheet caption={photo.caption} {...createCallbacks('onSave', 'onClose')} />
    </>
  ),
};
