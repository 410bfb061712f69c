import { repeatForEachStep } from '../../../../../dev/testing/backup/faults';
import {
  createPhone,
  createPhoneWithTrip,
  deletePhoto,
  drawElement,
  readContent,
} from '../../../../../dev/testing/backup/phones';
import { exportZip, importZip } from '../../../../../dev/testing/backup/tripFiles';

let zip: Uint8Array;
let exportedContent: ReturnType<typeof readContent>;

beforeAll(async () => {
  const phone = await createPhoneWithTrip();
  zip = await exportZip(phone);
  exportedContent = readContent(phone);
});

async function createPhoneWithEditedTrip() {
  const phone = await createPhoneWithTrip();
  await deletePhoto(phone);
  drawElement(phone);
  return phone;
}

describe.each(['fileFailure', 'databaseFailure', 'appStop'] as const)('%s at each step', fault => {
  test('replacing a trip leaves the whole previous trip or the whole imported one', () =>
    repeatForEachStep(fault, async runWithFault => {
      const phone = await createPhoneWithEditedTrip();
      const previousContent = readContent(phone);

      await runWithFault(phone, faultyPhone => importZip(faultyPhone, zip));

      const content = readContent(phone);
      const isImported = content.rows.media_assets.length === 2;
      expect(content).toMatchObject(isImported ? exportedContent : previousContent);
    }));

  test('importing again gives exactly one copy of every record and file', () =>
    repeatForEachStep(fault, async runWithFault => {
      const phone = await createPhone();
      await runWithFault(phone, faultyPhone => importZip(faultyPhone, zip));

      await importZip(phone, zip);

      expect(readContent(phone)).toEqual(exportedContent);
    }));
});

test.each(['fileFailure', 'appStop'] as const)('an export succeeds after %s at each step', fault =>
  repeatForEachStep(fault, async runWithFault => {
    const phone = await createPhoneWithTrip();
    const newPhone = await createPhone();
    await runWithFault(phone, exportZip);

    await importZip(newPhone, await exportZip(phone));

    expect(readContent(newPhone)).toEqual(exportedContent);
  }),
);
