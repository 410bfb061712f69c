/** Returns the first item with the lowest cost. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getCost: (item: Item) => number): Item {
  'worklet';
  return items
    .map(item => ({ item, cost: getCost(item) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).item;
}
