import fc from 'fast-check';
import { buildGearItem, TODAY } from '../../../../../dev/fixtures/records';
import { GEAR_CATEGORIES } from '../../../../database/schema/gearItems';
import { addDays } from '../../../../utils/dates';
import { formatGearCsv } from '../formatGearCsv';
import { parseGearCsv } from '../parseGearCsv';

test('starts with the columns of LighterPack', () => {
  expect(formatGearCsv([])).toMatch(
    /^\ufeffItem Name,Category,desc,qty,weight,unit,url,price,worn,consumable,/,
  );
});

test.each(['=1+1', '+5 liner', '-10 bag', '@home', '3/4', '007'])(
  'keeps the name %s as text in a spreadsheet',
  name => {
    expect(formatGearCsv([buildGearItem({ name })])).toContain(`\r\n'${name},`);
  },
);

test('writes a weight with three decimals unambiguously', () => {
  const text = formatGearCsv([buildGearItem({ weightGrams: 1.234 })]);

  expect(parseGearCsv(text).items[0].weightGrams).toBe(1.234);
});

test('an export imports as the same items', () => {
  const text = fc.oneof(
    fc.string(),
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Total', 'n/a', '-', "'=A1", "''7", 'PCT 1/2, "south"'),
  );
  const line = text.map(value => value.trim());
  const item = fc.record({
    name: line.filter(name => name !== ''),
    note: fc.array(line, { maxLength: 3 }).map(lines => lines.join('\n').trim()),
    quantity: fc.integer({ min: 1, max: 999 }),
    category: fc.constantFrom(...GEAR_CATEGORIES),
    weightGrams: fc.option(fc.double({ min: 1e-9, max: 500_000, noNaN: true })),
    requiredDate: fc.integer({ min: -999, max: 999 }).map(dayCount => addDays(TODAY, dayCount)),
    worn: fc.boolean(),
    consumable: fc.boolean(),
    packed: fc.boolean(),
  });

  fc.assert(
    fc.property(fc.array(item, { minLength: 1 }), items => {
      expect(parseGearCsv(formatGearCsv(items)).items).toEqual(items);
    }),
    { seed: 1 },
  );
});
