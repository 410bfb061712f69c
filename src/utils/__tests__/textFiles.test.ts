import { createTestServices } from '../../../dev/testing/createTestServices';
import { pickTextFile } from '../textFiles';

async function pickContent(content) {
  const services = await createTestServices();
  services.documentPicker.enqueueDocument('gear.csv', content);
  return pickTextFile(services, { maxMegabytes: 1, encodingMessage: 'Save it as UTF-8.' });
}

test('removes a byte order mark', async () => {
  await expect(pickContent('\uFEFFName')).resolves.toEqual({ name: 'gear.csv', text: 'Name' });
});

test('refuses a file in Windows-1252', async () => {
  await expect(pickContent(Buffer.from('Réchaud', 'latin1'))).rejects.toThrow('Save it as UTF-8.');
});

test('refuses a file past the size limit and names the limit', async () => {
  await expect(pickContent(new Uint8Array(1024 * 1024 + 1))).rejects.toThrow('The limit is 1 MB');
});
