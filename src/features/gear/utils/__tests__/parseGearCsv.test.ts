import fc from 'fast-check';
import { LIGHTERPACK_CSV } from '../../../../../dev/fixtures/gearCsv';
import { parseGearCsv } from '../parseGearCsv';

describe('layout', () => {
  test('reads every field of a LighterPack row', () => {
    expect(parseGearCsv(LIGHTERPACK_CSV).items).toContainEqual({
      name: 'Down quilt',
      category: 'sleep',
      note: '20°F, regular',
      quantity: 1,
      weightGrams: 620,
      worn: false,
      consumable: false,
      packed: false,
      requiredDate: null,
    });
  });

  test.each([
    ['any column order and case', 'WEIGHT (G),qty,ITEM\n12.5,2,Stake'],
    ['a BOM and CRLF', '\ufeffName,Qty,Grams\r\nStake,2,12.5\r\n'],
    ['mixed line endings', 'Name,Qty,Grams\r\n\rStake,2,12.5\n'],
    ['semicolons with decimal commas', 'Name;Qty;Weight (g)\nStake;2;12,5'],
    ['tabs', 'Name\tQty\tweight_g\nStake\t2\t12.5'],
    ['blank rows', '\nName,Qty,Grams\n,,\nStake,2,12.5\n\n'],
    ['a title above the header', 'Gear\nPCT, 2027, final\nName;Qty;Grams\nStake;2;12,5'],
    ['a delimiter after each row', 'Name,Qty,Grams\nStake,2,12.5,'],
    ['a description column as the name', 'Description,Qty,Grams\nStake,2,12.5'],
    ['only a total weight', 'Name,Qty,Total weight (g)\nStake,2,25'],
    ['a total weight before the unit weight', 'Name,Qty,Total (g),Each (g)\nStake,2,25,12.5'],
    ['full-width digits', 'Name,Qty,Grams\nStake,２,１２.５'],
  ])('reads %s', (_description, text) => {
    expect(parseGearCsv(text)).toMatchObject({
      items: [{ name: 'Stake', quantity: 2, weightGrams: 12.5 }],
      skippedRows: [],
      questions: [],
    });
  });

  test.each(['Worn', 'yes', 'TRUE', '1', 'x'])('reads the flag %s as set', flag => {
    expect(parseGearCsv(`Name,Worn\nHat,${flag}`).items[0].worn).toBe(true);
  });

  test('lists the ignored columns that hold data', () => {
    expect(parseGearCsv(LIGHTERPACK_CSV).ignoredColumns).toEqual([
      { columnNumber: 8, header: 'price', reason: 'Ridgenote has no matching field' },
    ]);
  });
});

describe('weights', () => {
  test.each([
    ['a unit column', 'Name,Weight,Unit\nTent,1.25,pound'],
    ['a unit in the header', 'Name,Weight in oz\nTent,20'],
    ['a unit in the cell', 'Name,Weight (g)\nTent,20 oz'],
    ['pounds and ounces in one cell', 'Name,Weight\nTent,1 lb 4 oz'],
    ['pounds and ounces in two columns', 'Name,lb,oz\nTent,1,4'],
    ['split columns above a decimal total', 'Name,lb,oz\nTent,1,4\nTotal,1.25,20'],
    ['one weight in both pounds and ounces', 'Name,lb,oz\nTent,1.25,20'],
  ])('converts %s', (_description, text) => {
    expect(parseGearCsv(text).items[0].weightGrams).toBeCloseTo(566.99, 2);
  });

  test('asks for a missing unit and leaves the weight unset', () => {
    expect(parseGearCsv('Name,Weight\nTent,30.1')).toMatchObject({
      items: [{ weightGrams: null }],
      questions: [{ key: 'weightUnit', itemName: 'Tent', value: '30.1' }],
    });
  });

  test('applies the answered unit', () => {
    const { items } = parseGearCsv('Name,Weight\nTent,1.5', { weightUnit: 'kg' });

    expect(items[0].weightGrams).toBe(1500);
  });

  test('asks whether 1.200 has a decimal point', () => {
    expect(parseGearCsv('Name;Grams\nTent;1.200')).toMatchObject({
      items: [{ weightGrams: null }],
      questions: [{ key: 'decimalSeparator' }],
    });
  });

  test('takes the decimal separator from another row', () => {
    expect(parseGearCsv('Name;Grams\nTent;1.200\nStake;12,5').items[0].weightGrams).toBe(1200);
  });
});

describe('required dates', () => {
  test.each([
    '2027-08-14',
    '2027/8/14 00:00',
    '14.08.2027',
    '8/14/27',
    '14-Aug-27',
    'Saturday, August 14th, 2027',
    '46613',
  ])('reads %s', date => {
    expect(parseGearCsv(`Name,Required date\nTent,"${date}"`).items[0].requiredDate).toBe(
      '2027-08-14',
    );
  });

  test('asks for an ambiguous day and month order and leaves the date unset', () => {
    expect(parseGearCsv('Name,Due\nTent,03/04/2027')).toMatchObject({
      items: [{ requiredDate: null }],
      questions: [{ key: 'dateOrder', value: '03/04/2027' }],
    });
  });

  test('applies the answered order', () => {
    const { items } = parseGearCsv('Name,Due\nTent,03/04/2027', { dateOrder: 'monthFirst' });

    expect(items[0].requiredDate).toBe('2027-03-04');
  });

  test('takes the order from another row', () => {
    const { items } = parseGearCsv('Name,Due\nTent,03/04/2027\nStove,25/04/2027');

    expect(items[0].requiredDate).toBe('2027-04-03');
  });
});

describe('categories', () => {
  test.each([
    ['Kitchen', 'Spoon', 'cook'],
    ['Clothing (Packed)', 'Buff', 'clothing'],
    ['Hygeine', 'Trowel', 'hygiene'],
    ['Food and Water', 'Water bottle', 'water'],
    ['Big Three', 'Backpack', 'pack'],
    ['', 'Down quilt', 'sleep'],
  ])('maps "%s" for %s onto %s', (categoryText, name, category) => {
    const { items } = parseGearCsv(`Name,Category\n${name},${categoryText}`);

    expect(items[0]).toMatchObject({ category, note: '' });
  });

  test('keeps an unmatched category in the note', () => {
    const { items } = parseGearCsv('Name,Category,Notes\nRod,Fishing,Tenkara');

    expect(items[0]).toMatchObject({ category: 'other', note: 'Tenkara\nCategory: Fishing' });
  });
});

describe('skipped rows', () => {
  const HEADER = 'Name,Qty,Weight,Unit,Worn,Due';

  test.each([
    [',1,20,g,,', 'No name'],
    ['-----', 'No name'],
    ['Axe,0,20,g,,', 'Quantity is 0'],
    ['Axe,1.5,20,g,,', 'Quantity “1.5” isn’t a whole number from 1 to 999'],
    ['Axe,1000,20,g,,', 'Quantity “1000” isn’t a whole number from 1 to 999'],
    ['Axe,1,-20,g,,', 'Weight “-20” isn’t a number of g, kg, oz or lb'],
    ['Axe,1,2000,kg,,', 'Weight “2000” is over 500 kg (1,102 lb)'],
    ['Axe,1,2,stone,,', 'Unit “stone” isn’t g, kg, oz or lb'],
    ['Axe,1,20,g,maybe,', '“maybe” in the worn column isn’t yes or no'],
    ['Axe,1,20,g,,2027-02-30', 'Date “2027-02-30” isn’t a full date such as 2027-08-14'],
    ['Axe,1,2,5,g,,', 'More cells than the header has columns'],
    ['Total,,900,g,,', 'A total, not an item'],
    ['Shelter subtotal,,900,g,,', 'A total, not an item'],
    [HEADER, 'Repeats the header'],
  ])('skips "%s" with its reason', (row, reason) => {
    const { skippedRows } = parseGearCsv(`${HEADER}\nTent,1,900,g,,\n${row}`);

    expect(skippedRows).toMatchObject([{ rowNumber: 3, reason }]);
  });

  test('imports an item whose name ends in Total', () => {
    expect(parseGearCsv('Name,Qty\nColgate Total,1').items).toHaveLength(1);
  });

  test('accounts for every row as an item or a skipped row', () => {
    const cell = fc.stringMatching(/^[\d a-z./-]{0,8}$/);
    const row = fc.array(cell, { maxLength: 7 }).map(cells => ['Tent', ...cells].join(','));

    fc.assert(
      fc.property(fc.array(row, { minLength: 1 }), rows => {
        const { items, skippedRows } = parseGearCsv([HEADER, ...rows].join('\n'));
        expect(items.length + skippedRows.length).toBe(rows.length);
      }),
      { seed: 1 },
    );
  });
});

describe('refused files', () => {
  test.each([
    ['an empty file', '', 'is empty'],
    ['a header without rows', 'Name,Qty\n', 'no gear below it'],
    ['a file without a header', 'Tent,1\nStove,1', 'no “Name” or “Item” column'],
    ['an unclosed quote', 'Name,Qty\n"Tent,1\nStove,1', 'Row 2 has a stray quotation mark'],
    ['UTF-16 text', 'N\0a\0m\0e\0', 'CSV UTF-8'],
    ['garbled text', 'Name\nCaf\ufffd mug', 'CSV UTF-8'],
    ['5,001 rows', `Name${'\nTent'.repeat(5001)}`, 'The limit is 5,000'],
  ])('refuses %s', (_description, text, message) => {
    expect(() => parseGearCsv(text)).toThrow(message);
  });
});
