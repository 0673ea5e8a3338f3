/** One field of each of the 14 types, for `createTestLibrary`. */
export const ALL_TYPE_FIELDS = {
  Name: 'text',
  Notes: 'longText',
  Amount: 'number',
  Day: 'date',
  Moment: 'dateTime',
  Done: 'checkbox',
  Size: { type: 'singleChoice' as const, options: ['Small', 'Medium', 'Large'] },
  Colours: { type: 'multiChoice' as const, options: ['Red', 'Green', 'Blue'] },
  Rating: 'rating',
  Website: 'url',
  Phone: 'phone',
  Mail: 'email',
  Photos: 'image',
  Code: 'secret',
} as const;

export const ALL_TYPE_VALUES = {
  Name: 'Café Débito',
  Notes: 'First line\nSecond line',
  Amount: -1234.5,
  Day: '2025-03-31',
  Moment: '2025-03-31T00:30:00+09:00',
  Done: true,
  Size: 'Medium',
  Colours: ['Red', 'Blue'],
  Rating: 4,
  Website: 'https://example.com/menu',
  Phone: '+1 202 555 0143',
  Mail: 'name@example.com',
  Photos: ['first photo', 'second photo'],
  Code: ' s3cret ',
};
