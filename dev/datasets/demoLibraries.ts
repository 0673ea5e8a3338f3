import dayjs from 'dayjs';

import { toDayValue } from '@/domain/values/dates';
import type { ServiceContext } from '@/services/context';
import type { LibraryDefinition } from '@/services/libraries';
import { setPassword } from '@/services/locks/passwords';

import { DEMO_PASSWORD } from './demoPassword';
import { getTemplateDefinition, seedLibrary, type SeedRow } from './seedLibrary';

function getPastDay(dayCount: number): string {
  return toDayValue(dayjs().subtract(dayCount, 'day').toDate());
}

const RESTAURANTS: SeedRow[] = [
  ['Baan Suan', 'Old Town', 'Thai', 'https://baansuan.example.org', 5],
  ['Trattoria del Ponte', 'Riverside', 'Italian', 'https://ponte.example.org', 5],
  ['Kissa Hoshi', 'North Quarter', 'Café', undefined, 4],
  ['Lemongrass House', 'Market Street', 'Thai', undefined, 4],
  ['Forno Rosso', 'North Quarter', 'Italian', undefined, 4],
  ['Sushi Mizu', 'Harbour', 'Japanese', 'https://mizu.example.org', 5],
  ['Night Noodle Bar', 'Harbour', 'Thai', undefined, 4],
  ['Saffron Court', 'Station Road', 'Indian', undefined, 3],
  ['Osteria Piccola', 'Station Road', 'Italian', undefined, 3],
  ['Green Papaya', 'University', 'Thai', undefined, 3],
  ['Tres Limones', 'Riverside', 'Mexican', undefined, 2],
  ['Café Débito', 'Old Town', 'Café'],
  ['La Terrazza', 'Hill Road', 'Italian'],
];

const WEIGHT_LOG: SeedRow[] = Array.from({ length: 140 }, (_item, index) => {
  const weight =
    73.4 + 7 * (1 - Math.exp(-index / 60)) + Math.sin(index * 1.3) * 0.3 + Math.sin(index * 0.41) * 0.3;
  return [
    getPastDay(index * 3),
    Math.round(weight * 10) / 10,
    index % 17 === 2 ? 'After a long run' : undefined,
  ];
});

const DIARY: SeedRow[] = [
  ['A slow morning', getPastDay(0), 'Calm', [4], 'Coffee on the balcony, then nothing at all until noon.'],
  ['Market day', getPastDay(1), 'Happy', [2], 'Found the good apples again.'],
  ['Fixed the bike', getPastDay(1), 'Tired'],
  [
    'First snow on the hill',
    getPastDay(3),
    'Happy',
    [3, 1],
    'Left before sunrise. Not a single footprint up there.',
  ],
  ['Dinner with the neighbours', getPastDay(3), 'Calm', [0]],
  ['Deadline week begins', getPastDay(5), 'Anxious'],
  ['Long walk by the canal', getPastDay(8), 'Calm', [6]],
  ['Repotted the fig', getPastDay(15), 'Happy'],
  ['Rain all day', getPastDay(24), 'Sad', [5]],
];

const TASKS: SeedRow[] = [
  ['Renew the passport', false, getPastDay(-12), 'High', 'Two photos and the old passport.'],
  ['Book the dentist', false, getPastDay(-3), 'Medium'],
  ['Return library books', true, getPastDay(1), 'Low'],
  ['Descale the kettle', false],
  ['Pay the water bill', true, getPastDay(4), 'High'],
  ['Order seeds for spring', false, getPastDay(-30), 'Low'],
];

const PASSWORDS: SeedRow[] = [
  [
    'City library',
    'reader42',
    'https://library.example.org',
    'tide-maple-61-orbit',
    'Card renews every March.',
  ],
  ['Home router', 'admin', undefined, 'x7!Qm2#vLp90'],
  ['Rail tickets', 'me@example.com', 'https://rail.example.com', 'plum-ladder-fjord-8'],
];

const CARDS: SeedRow[] = [
  ['Everyday debit', undefined, '08/29', '4111 1111 1111 1111', '123', '0042', '+1 202 555 0188'],
];

const HIKES_DEFINITION: LibraryDefinition = {
  name: 'Hikes',
  icon: 'hiking',
  defaultView: 'imageList',
  fields: [
    { label: 'Trail', type: 'text', required: true, options: [] },
    { label: 'Date', type: 'date', required: true, options: [] },
    { label: 'Distance (km)', type: 'number', required: false, options: [] },
    { label: 'Rating', type: 'rating', required: false, options: [] },
    { label: 'Conditions', type: 'multiChoice', required: false, options: ['Sunny', 'Windy', 'Snow'] },
    { label: 'Photos', type: 'image', required: false, options: [] },
    { label: 'Hut phone', type: 'phone', required: false, options: [] },
    { label: 'Notes', type: 'longText', required: false, options: [] },
  ],
};

const HIKES: SeedRow[] = [
  [
    'Sunset Ridge',
    getPastDay(7),
    11.4,
    5,
    ['Sunny', 'Windy'],
    [0, 4, 5],
    '+1 202 555 0143',
    'Icy near the top. Start before nine.',
  ],
  ['Three Lakes', getPastDay(22), 16, 4, ['Sunny'], [1]],
  ['Fern Valley', getPastDay(36), 8.2, 4, undefined, [2]],
  ['Canal path', getPastDay(50), 6, 2, ['Windy']],
  ['North Col', getPastDay(71), 19.5, 5, ['Snow', 'Windy'], [3]],
  ['Harvest Loop', getPastDay(96), 9.8, 3, ['Sunny'], [11]],
  ['Heather Moor', getPastDay(130), 13.1, 4, ['Windy'], [12]],
];

export async function seedDemoLibraries(context: ServiceContext): Promise<void> {
  await seedLibrary(context, getTemplateDefinition('restaurants'), RESTAURANTS);
  await seedLibrary(context, getTemplateDefinition('weightLog'), WEIGHT_LOG);
  const passwordsId = await seedLibrary(context, getTemplateDefinition('passwords'), PASSWORDS);
  await seedLibrary(context, getTemplateDefinition('diary'), DIARY);
  await seedLibrary(context, getTemplateDefinition('todo'), TASKS);
  const cardsId = await seedLibrary(context, getTemplateDefinition('cards'), CARDS);
  await seedLibrary(context, HIKES_DEFINITION, HIKES);
  await Promise.all(
    [passwordsId, cardsId].map((libraryId) => setPassword(context, libraryId, DEMO_PASSWORD)),
  );
}
