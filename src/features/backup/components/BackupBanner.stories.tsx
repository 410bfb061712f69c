import type { Meta, StoryObj } from '@storybook/react';
import { buildTrip, TODAY, TRIP_ID } from '../../../../dev/fixtures/records';
import { applySeed } from '../../../../dev/fixtures/seed';
import { createCallbacks, withPreparation } from '../../../../dev/fixtures/storyHelpers';
import type { Database } from '../../../database/database';
import { updateAccountBackup } from '../../../database/repositories/backup';
import { attachTrip, updateTripBackup } from '../../../database/repositories/tripBackups';
import { markSessionExpired } from '../../../database/repositories/users';
import { TripsScreenView } from '../../trips/screens/TripsScreen.view';
import { BackupBanner } from './BackupBanner';

const ACCOUNT_ID = 'account';

const meta = {
  title: 'Backup/Banner',
  component: TripsScreenView,
  args: {
    banners: <BackupBanner />,
    trips: [
      {
        ...buildTrip(),
        coverPath: null,
        unpackedGearCount: 5,
        openTodoCount: 14,
        nextWaypointName: 'Mowich Lake',
      },
    ],
    today: TODAY,
    ...createCallbacks(
      'onCreateTrip',
      'onImportTrip',
      'onOpenTrip',
      'onDeleteTrip',
      'onOpenSettings',
    ),
  },
} satisfies Meta<typeof TripsScreenView>;

export default meta;
type Story = StoryObj<typeof meta>;

function buildStory(writeState: (database: Database) => void): Story {
  const decorator = withPreparation(async services => {
    applySeed(services, {
      entitlement: 'plus',
      user: { accountId: ACCOUNT_ID },
      trips: [buildTrip()],
    });
    writeState(services.openDatabase());
  });
  return { decorators: [decorator] };
}

export const SessionExpired = buildStory(markSessionExpired);

export const PlusRequired = buildStory(database =>
  updateAccountBackup(database, ACCOUNT_ID, { failure: 'plusRequired' }),
);

export const QuotaExceeded = buildStory(database =>
  updateAccountBackup(database, ACCOUNT_ID, { failure: 'quotaExceeded' }),
);

export const Conflict = buildStory(database => {
  attachTrip(database, TRIP_ID, ACCOUNT_ID);
  updateTripBackup(database, TRIP_ID, { conflictEtag: 'newer' });
});

export const OtherAccount = buildStory(database => attachTrip(database, TRIP_ID, 'other-account'));
