import type { Meta, StoryObj } from '@storybook/react';
import { LIGHTERPACK_CSV } from '../../../../dev/fixtures/gearCsv';
import { TODAY } from '../../../../dev/fixtures/records';
import { createCallbacks } from '../../../../dev/fixtures/storyHelpers';
import type { FileImportState } from '../../../hooks/useFileImport';
import type { GearCsvFile } from '../components/GearImportPreview';
import { CSV_ENCODING_MESSAGE } from '../utils/csv/readGearTable';
import { parseGearCsv } from '../utils/parseGearCsv';
import { GearImportScreenView } from './GearImportScreen.view';

function buildReadyState(text: string): FileImportState<GearCsvFile> {
  return {
    status: 'ready',
    fileName: 'Summer kit.csv',
    content: { text, csv: parseGearCsv(text) },
  };
}

const meta = {
  title: 'Gear/Import',
  component: GearImportScreenView,
  args: {
    state: buildReadyState(LIGHTERPACK_CSV),
    defaultRequiredDate: TODAY,
    ...createCallbacks('onPickFile', 'onImport', 'onClose'),
  },
} satisfies Meta<typeof GearImportScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Empty: Story = { args: { state: { status: 'idle' } } };

export const Reading: Story = { args: { state: { status: 'reading', fraction: null } } };

export const Failed: Story = {
  args: { state: { status: 'failed', message: CSV_ENCODING_MESSAGE } },
};

export const Preview: Story = {};

export const Questions: Story = {
  args: {
    state: buildReadyState('Item,Weight,Due\nHammock,30.1,08/09/2027\nStove,2.6,08/10/2027'),
  },
};

export const NothingToImport: Story = {
  args: {
    state: buildReadyState(
      'Item,Qty,Grams,Price\nIce axe,0,280,120\nRope,1,heavy,90\n,1,20,\nTotal,,300,210',
    ),
  },
};
