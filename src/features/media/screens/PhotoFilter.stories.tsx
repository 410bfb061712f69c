import type { Meta, StoryObj } from '@storybook/react';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { createCallbacks, withPreparation } from '../../../../dev/fixtures/storyHelpers';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { usePhotoDraft } from '../hooks/usePhotoDraft';
import { NO_FILTER, PHOTO_FILTERS } from '../utils/photoFilters';
import { PhotoFilterScreenView } from './PhotoFilterScreen.view';

const PHOTO_PATH = '/library/photo.jpg';
const { source } = COVER_PHOTOS['alpine-trail'];

function WithPreviews(props: ComponentProps<typeof PhotoFilterScreenView>): ReactNode {
  const { previews } = usePhotoDraft('library', PHOTO_PATH);
  return (
    <>
      <PhotoFilterScreenView {...props} previews={previews} />
      {previews.length < 2 * PHOTO_FILTERS.length && <View testID="story-pending" />}
    </>
  );
}

const meta = {
  title: 'Media/Filter',
  component: PhotoFilterScreenView,
  args: {
    source: 'camera',
    previews: [],
    selectedFilter: PHOTO_FILTERS[1] ?? NO_FILTER,
    isLoaded: true,
    isUnreadable: false,
    saveFraction: null,
    ...createCallbacks('onSelectFilter', 'onSave', 'onRetake', 'onClose'),
  },
} satisfies Meta<typeof PhotoFilterScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildPhotoStory(crop: { x: number; width: number }): Story {
  return {
    decorators: withPreparation(async ({ bundledImages, files }) =>
      files.writeBytes(
        PHOTO_PATH,
        await bundledImages.readJpeg({ source, y: 0, height: 1080, ...crop }),
      ),
    ),
    render: args => <WithPreviews {...args} />,
  };
}

export const Portrait: Story = buildPhotoStory({ x: 180, width: 810 });

export const FromLibrary: Story = {
  ...buildPhotoStory({ x: 0, width: 1440 }),
  args: { source: 'library' },
};

export const Saving: Story = { ...Portrait, args: { saveFraction: 0.6 } };

export const Loading: Story = { args: { isLoaded: false, selectedFilter: NO_FILTER } };

export const Unreadable: Story = { args: { isLoaded: false, isUnreadable: true } };
