import type { GearCategory } from '../../../../database/schema/gearItems';
import { normalizeSearchText } from '../../../../utils/normalizeSearchText';

/** When several match, the first wins: "Sleep clothes" is clothing. */
const CATEGORY_PATTERNS: [GearCategory, RegExp][] = [
  ['clothing', /\b(cloth(es|ing)|apparel|wardrobe|worn|wearing|layer|rain ?gear)|wear\b/],
  ['clothing', /\b(jacket|shirt|pants|shorts|sock|shoe|boot|glove|hat|fleece)s?\b/],
  ['shelter', /\b(shelter|tent|tarp|hammock|biv[vyo]|stake|groundsheet|footprint)/],
  ['sleep', /\b(sleep|bedding|quilt|pillow|mattress)|pads?\b/],
  ['cook', /\b(cook|kitchen|stove|fuel|spo(on|rk)|(pot|mug)s?\b)/],
  ['food', /\b(food|meal|snack|breakfast|lunch|dinner|consumable|resupply)/],
  ['water', /\b(water\b|hydrat|filt(er|ration)|purif)/],
  ['first-aid', /\b(first.?aid|fak\b|medic|meds\b|emergenc|safety|health)/],
  ['navigation', /\b(navigat|nav\b|maps?\b|compass|gps)/],
  [
    'electronics',
    /\b(electr|tech\b|gadget|camera|photo|phone|batter|power|charg|lighting|headlamp)/,
  ],
  ['hygiene', /\b(hyg[ie]|toilet|sanit|personal care|bathroom|wash|tooth|soap)/],
  ['pack', /\b((back)?packs?\b|packing|rucksack|storage|carry\b|(stuff|dry) (sack|bag))/],
  ['other', /\b(others?\b|misc)/],
];
const BIG_THREE_PATTERN = /\bbig ?(three|four|3|4)\b/i;
const BIG_THREE: GearCategory[] = ['shelter', 'sleep', 'pack'];

function listMatchingCategories(text: string): GearCategory[] {
  const searchText = normalizeSearchText(text);
  return CATEGORY_PATTERNS.filter(([, pattern]) => pattern.test(searchText)).map(([name]) => name);
}

/**
 * Maps a free-text category onto ours, or returns null. `itemText` decides when `categoryText` is
 * empty or names several categories, as "Food and Water" does.
 */
export function matchCategory(categoryText: string, itemText: string): GearCategory | null {
  if (categoryText === '') {
    return listMatchingCategories(itemText)[0] ?? 'other';
  }
  const candidates = BIG_THREE_PATTERN.test(categoryText)
    ? BIG_THREE
    : listMatchingCategories(categoryText);
  const itemCategories = candidates.length > 1 ? listMatchingCategories(itemText) : [];
  return candidates.find(category => itemCategories.includes(category)) ?? candidates[0] ?? null;
}
