import { buildCopyTitle } from '../pageDetailsForm';

test('shortens the longest title by whole characters to fit the suffix', () => {
  expect(buildCopyTitle('🌲'.repeat(60))).toBe(`${'🌲'.repeat(55)} copy`);
});
