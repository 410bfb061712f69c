import { buildGearItem } from '../../../../../dev/fixtures/records';
import { listCategoryTotals, sumGearWeights } from '../gearWeights';

test('counts one unit of a worn item as worn and the rest as base weight', () => {
  const socks = buildGearItem({ weightGrams: 60, quantity: 3, worn: true });

  expect(sumGearWeights([socks])).toMatchObject({ totalGrams: 180, wornGrams: 60, baseGrams: 120 });
});

test('excludes every unit of a consumable from the base weight', () => {
  const dinners = buildGearItem({ weightGrams: 160, quantity: 3, consumable: true });

  expect(sumGearWeights([dinners])).toMatchObject({ consumableGrams: 480, baseGrams: 0 });
});

test('does not subtract twice for an item that is both worn and consumable', () => {
  const item = buildGearItem({ weightGrams: 50, worn: true, consumable: true });

  expect(sumGearWeights([item]).baseGrams).toBe(0);
});

test('lists categories heaviest first', () => {
  const items = [
    buildGearItem({ category: 'cook', weightGrams: 300 }),
    buildGearItem({ category: 'food', weightGrams: 200, quantity: 2 }),
    buildGearItem({ category: 'food', weightGrams: null }),
  ];

  expect(listCategoryTotals(items)).toEqual([
    { category: 'food', itemCount: 2, totalGrams: 400 },
    { category: 'cook', itemCount: 1, totalGrams: 300 },
  ]);
});
