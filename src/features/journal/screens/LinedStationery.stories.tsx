import type { Meta, StoryObj } from '@storybook/react';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import { canvasColors } from '../../../theme/tokens';
import { LinedStationeryScreenView } from './LinedStationeryScreen.view';

const settings = {
  rowId: 1,
  spacing: 32,
  primaryColor: canvasColors.panelLines.blue,
  alternate: true,
  secondColor: canvasColors.panelLines.coral,
  thickness: 1,
};

const meta = {
  title: 'Journal/Stationery',
  component: LinedStationeryScreenView,
  args: {
    settings,
    isReadOnly: false,
    ...createCallbacks('onPreview', 'onChange', 'onUpgrade', 'onBack'),
  },
} satisfies Meta<typeof LinedStationeryScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Alternating: Story = {};

export const Widest: Story = {
  args: { settings: { ...settings, spacing: 64, thickness: 4, alternate: false } },
};

export const ReadOnly: Story = { args: { isReadOnly: true } };
