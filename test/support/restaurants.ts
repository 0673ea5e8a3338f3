import { launchApp, listRowNames, openLibrary } from './appDriver';
import { createTestContext, createTestLibrary, type LabelledValues } from './builders';

const FIELDS = {
  Name: 'text',
  Genre: { type: 'singleChoice' as const, options: ['Thai', 'Italian'] },
  Visited: 'checkbox',
  Rating: 'rating',
  Price: 'number',
  Opened: 'date',
} as const;

const RECORDS: LabelledValues[] = [
  { Name: 'Place A', Genre: 'Thai', Rating: 3, Price: 12, Opened: '2024-05-01' },
  { Name: 'Place B', Genre: 'Italian', Price: 30, Visited: true },
  { Name: 'Place C', Genre: 'Thai', Rating: 5, Price: 18.5, Opened: '2025-01-20' },
  { Name: 'Place D', Genre: 'Italian', Rating: 1 },
  { Name: 'Place E', Rating: 4 },
];

/** Opens a library of five records, which are listed from E to A. */
export async function openRestaurants(password?: string) {
  const context = await createTestContext();
  const library = await createTestLibrary(context, { fields: FIELDS, records: RECORDS, password });
  await launchApp(context.platform);
  await openLibrary('Items', password);
  return { context, library, platform: context.platform };
}

/** Returns the letters of the visible records, in screen order. */
export function getVisibleLetters() {
  return listRowNames(/^Place \w$/)
    .map((name) => name.at(-1))
    .join('');
}
