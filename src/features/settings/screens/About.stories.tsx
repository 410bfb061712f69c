import type { Meta, StoryObj } from '@storybook/react';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { AboutScreenView } from './AboutScreen.view';

const meta = {
  title: 'Settings/About',
  component: AboutScreenView,
  args: { version: '1.0.0', ...createCallbacks('onOpenUrl', 'onBack') },
} satisfies Meta<typeof AboutScreenView>;

export default meta;

export const Credits: StoryObj<typeof meta> = {};
