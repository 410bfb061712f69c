import { buildGearItem } from '../../../../../dev/fixtures/records';
import { applyGearFormValues, gearFormSchema, convertToGearFormValues } from '../gearForm';

const item = buildGearItem({ weightGrams: 369.96127678125 });
const values = convertToGearFormValues(item, 'g');

test.each(['1.5', '1,5'])('reads the weight %s kg as 1,500 g', weight => {
  expect(applyGearFormValues(item, { ...values, weight, weightUnit: 'kg' }).weightGrams).toBe(1500);
});

test('keeps the unrounded weight when the field is untouched', () => {
  expect(applyGearFormValues(item, values).weightGrams).toBe(item.weightGrams);
});

test('removes the weight when the field is cleared', () => {
  expect(applyGearFormValues(item, { ...values, weight: '' }).weightGrams).toBeNull();
});

test.each([
  [{ name: '  ' }, 'Give this item a name'],
  [{ quantity: '0' }, 'Enter a quantity from 1 to 999'],
  [{ quantity: '1000' }, 'Enter a quantity from 1 to 999'],
  [{ quantity: '1.5' }, 'Enter a quantity from 1 to 999'],
  [{ weight: '1.2.3' }, 'Enter a number, such as 285 or 1.5'],
  [{ weight: '1,500' }, 'Leave out the thousands separator'],
  [{ weight: '500001' }, 'Enter 500 kg (1,102 lb) or less'],
])('rejects %j', (changes, message) => {
  expect(gearFormSchema.safeParse({ ...values, ...changes }).error?.issues).toMatchObject([
    { message },
  ]);
});
