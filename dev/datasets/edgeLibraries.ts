import { MAX_FIELD_COUNT } from '@/constants/limits';
import { FIELD_TYPE_DEFINITIONS, isChoiceField } from '@/domain/fieldTypes';
import type { ServiceContext } from '@/services/context';
import { FIELD_TYPES, type FieldDefinition, type FieldType } from '@/types/field';

import { seedLibrary, type SeedRow } from './seedLibrary';

const OPTIONS = ['Small', 'Medium', 'Large'];
const LONG_OPTIONS = [
  'An option with a name that goes on for rather a long time',
  'Short',
  'Third',
  'Fourth',
  'Fifth',
];
const LONG_TEXT =
  'A sentence that keeps going well past the edge of a small screen, and then goes on some more. ';

const SAMPLE_VALUES: Record<FieldType, SeedRow[number]> = {
  text: 'Sample entry',
  longText: 'First line\nSecond line',
  number: -1234.5,
  date: '2025-03-31',
  dateTime: '2025-03-31T00:30:00+09:00',
  checkbox: true,
  singleChoice: 'Medium',
  multiChoice: ['Small', 'Large'],
  rating: 4,
  url: 'https://example.com/menu',
  phone: '+1 202 555 0143',
  email: 'name@example.com',
  image: [1, 2],
  secret: 'correct horse',
};

function defineField(label: string, type: FieldType, options = OPTIONS): FieldDefinition {
  return { label, type, required: false, options: isChoiceField({ type }) ? options : [] };
}

/** Libraries at the limits of the layout: every type, 50 fields, long text and no records. */
export async function seedEdgeLibraries(context: ServiceContext): Promise<void> {
  const allTypeFields = FIELD_TYPES.map((type) => defineField(FIELD_TYPE_DEFINITIONS[type].label, type));
  await seedLibrary(context, { name: 'All types', icon: 'science', fields: allTypeFields }, [
    FIELD_TYPES.map((type) => SAMPLE_VALUES[type]),
    [undefined, undefined, undefined, '2025-04-02'],
  ]);

  const types = [...FIELD_TYPES, ...FIELD_TYPES, ...FIELD_TYPES, ...FIELD_TYPES].slice(0, MAX_FIELD_COUNT);
  const fiftyFields = types.map((type, index) => defineField(`Field ${index + 1}`, type));
  await seedLibrary(context, { name: 'Fifty fields', icon: 'table-chart', fields: fiftyFields }, [
    types.map((type) => SAMPLE_VALUES[type]),
  ]);

  const longFields = [
    defineField('A label that uses all forty characters..', 'text'),
    defineField('Description', 'longText'),
    defineField('Categories', 'multiChoice', LONG_OPTIONS),
    defineField('The day on which it finally happened', 'date'),
    defineField('Replacement value including delivery', 'number'),
  ];
  await seedLibrary(
    context,
    {
      name: 'Long name that uses every one of the sixty characters it may',
      icon: 'inventory-2',
      fields: longFields,
    },
    [
      [LONG_TEXT.repeat(2).trim(), LONG_TEXT.repeat(12).trim(), LONG_OPTIONS, '2025-03-31', 123456789012.345],
      ['Unbrokenword'.repeat(8), undefined, ['Short'], '1999-12-31', -0.000012],
    ],
  );

  await seedLibrary(context, { name: 'Empty', icon: 'bookmark', fields: allTypeFields.slice(0, 4) }, []);
}
