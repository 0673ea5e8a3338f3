import { LIBRARY_ICONS } from '@/constants/libraryIcons';
import { MS_PER_DAY, toDayValue } from '@/domain/values/dates';
import { commitChange } from '@/services/access';
import type { ServiceContext } from '@/services/context';
import { insertLibrary } from '@/services/libraries';
import type { FieldDefinition, FieldType } from '@/types/field';

import { seedLibrary, type SeedRow } from './seedLibrary';

const RECORD_COUNT = 10_000;
const LIBRARY_COUNT = 1000;
const PICTURE_COUNT = 24;
const DAY_COUNT = 3650;
const ADJECTIVES = [
  'Amber',
  'brass',
  'Carved',
  'Émail',
  'folding',
  'Glass',
  'Öiled',
  'painted',
  'Silver',
  'woven',
];
const NOUNS = [
  'lamp',
  'compass',
  'teapot',
  'camera',
  'atlas',
  'clock',
  'stool',
  'kettle',
  'radio',
  'mirror',
  'vase',
];
const ROOMS = ['Attic', 'Cellar', 'Kitchen', 'Study', 'Garage'];
const TAGS = ['Gift', 'Fragile', 'Insured', 'For sale'];

const FIELDS: FieldDefinition[] = (
  [
    ['Name', 'text'],
    ['Bought', 'date'],
    ['Room', 'singleChoice', ROOMS],
    ['Price', 'number'],
    ['Rating', 'rating'],
    ['Tags', 'multiChoice', TAGS],
    ['Listed', 'checkbox'],
    ['Link', 'url'],
    ['Notes', 'longText'],
    ['Photos', 'image'],
  ] satisfies [string, FieldType, string[]?][]
).map(([label, type, options = []]) => ({ label, type, options, required: false }));

function pickInteger(limit: number): number {
  return Math.floor(Math.random() * limit);
}

function pickItem(items: string[]): string {
  return items[pickInteger(items.length)] ?? '';
}

function generateRow(): SeedRow {
  const optionalValues: SeedRow = [
    toDayValue(Date.now() - pickInteger(DAY_COUNT) * MS_PER_DAY),
    pickItem(ROOMS),
    pickInteger(50_000) / 100,
    1 + pickInteger(5),
    [pickItem(TAGS)],
    pickInteger(2) === 1,
    `https://example.com/items/${pickInteger(RECORD_COUNT)}`,
    `Stands next to the ${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}, and needs a polish every spring.`,
    [pickInteger(PICTURE_COUNT)],
  ];
  const name = `${pickItem(ADJECTIVES)} ${pickItem(NOUNS)} ${pickInteger(RECORD_COUNT)}`;
  return [name, ...optionalValues.map((value) => (pickInteger(10) === 0 ? undefined : value))];
}

/** One library of 10,000 random records with photos, a tenth of whose values are empty. */
export async function seedLargeLibrary(context: ServiceContext): Promise<void> {
  await seedLibrary(
    context,
    { name: 'Collection', icon: 'inventory-2', fields: FIELDS },
    Array.from({ length: RECORD_COUNT }, generateRow),
  );
}

export function seedManyLibraries(context: ServiceContext): Promise<void> {
  return commitChange(context, null, async (tables) => {
    for (let index = 0; index < LIBRARY_COUNT; index += 1) {
      const icon = pickItem(LIBRARY_ICONS.map(({ name }) => name));
      await insertLibrary(context, tables, { name: `Library ${index + 1}`, icon, fields: FIELDS });
    }
  });
}
