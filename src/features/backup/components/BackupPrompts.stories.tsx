import type { Meta, StoryObj } from '@storybook/react';
import { useEffect, useEffectEvent } from 'react';
import { buildTrip } from '../../../../dev/fixtures/records';
import { applySeed } from '../../../../dev/fixtures/seed';
import { withPreparation } from '../../../../dev/fixtures/storyHelpers';
import { useAttachTripsPrompt } from '../hooks/useAttachTripsPrompt';
import { useConflictPrompt } from '../hooks/useConflictPrompt';
import { useImportModePrompt } from '../hooks/useImportModePrompt';

const trip = buildTrip({ name: 'Pacific Crest Trail northbound, from Campo to Manning Park' });

function Prompt({ name }: { name: 'attachTrips' | 'conflict' | 'importMode' }): null {
  const promptAttachTrips = useAttachTripsPrompt();
  const promptConflict = useConflictPrompt();
  const promptImportMode = useImportModePrompt();
  const prompts = {
    attachTrips: () => promptAttachTrips([trip]),
    conflict: () => promptConflict(trip),
    importMode: () => promptImportMode(trip.id),
  };
  const showPrompt = useEffectEvent(() => prompts[name]());

  useEffect(() => {
    showPrompt();
  }, []);
  return null;
}

const meta = {
  title: 'Backup/Prompt',
  component: Prompt,
  decorators: withPreparation(async services =>
    applySeed(services, {
      trips: [trip],
      user: { accountId: 'account', email: 'maya@example.com' },
    }),
  ),
} satisfies Meta<typeof Prompt>;

export default meta;
type Story = StoryObj<typeof meta>;

export const OtherAccount: Story = { args: { name: 'attachTrips' } };

export const Conflict: Story = { args: { name: 'conflict' } };

export const ExistingTrip: Story = { args: { name: 'importMode' } };
