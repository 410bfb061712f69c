import type { Meta, StoryObj } from '@storybook/react';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { IntroScreenView } from './IntroScreen.view';

const meta = {
  title: 'Auth/Intro',
  component: IntroScreenView,
  args: createCallbacks('onShowCard', 'onSignIn', 'onContinue'),
} satisfies Meta<typeof IntroScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const FirstCard: Story = { args: { card: 'plan' } };

export const SecondCard: Story = { args: { card: 'pack' } };
