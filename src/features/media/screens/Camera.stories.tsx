import type { Meta, StoryObj } from '@storybook/react';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { COVER_PHOTOS } from '../../../assets/coverPhotos';
import { CameraScreenView } from './CameraScreen.view';

const meta = {
  title: 'Media/Camera',
  component: CameraScreenView,
  args: {
    status: 'ready',
    viewfinder: (
      <Image source={COVER_PHOTOS['alpine-trail'].source} style={StyleSheet.absoluteFill} />
    ),
    flashMode: 'auto',
    hasSecondDevice: true,
    isBusy: false,
    ...createCallbacks(
      'onCapture',
      'onOpenLibrary',
      'onSwitchDevice',
      'onCycleFlashMode',
      'onOpenSettings',
      'onRetry',
      'onClose',
    ),
  },
} satisfies Meta<typeof CameraScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Ready: Story = {};

export const Starting: Story = {
  args: { status: 'starting', flashMode: null, hasSecondDevice: false },
};

export const Capturing: Story = { args: { isBusy: true, flashMode: 'on' } };

export const PermissionDenied: Story = { args: { status: 'denied' } };

export const NoCamera: Story = { args: { status: 'missing' } };

export const Failed: Story = { args: { status: 'failed' } };
