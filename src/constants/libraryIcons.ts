import type { IconName } from '@/types/icon';

import type { Hue } from './themes';

export interface LibraryIcon {
  name: IconName;
  label: string;
  hue: Hue;
}

export const DEFAULT_LIBRARY_ICON: LibraryIcon = { name: 'folder', label: 'Folder', hue: 'blue' };

const LABELS_BY_HUE: [Hue, Partial<Record<IconName, string>>][] = [
  [
    'blue',
    {
      folder: 'Folder',
      contacts: 'Contacts',
      'vpn-key': 'Key',
      badge: 'Badge',
      work: 'Briefcase',
      'account-balance': 'Bank',
      devices: 'Devices',
      wifi: 'Wi-Fi',
      flight: 'Plane',
      'directions-car': 'Car',
      sailing: 'Boat',
      'water-drop': 'Water',
    },
  ],
  [
    'green',
    {
      'monitor-weight': 'Scale',
      hiking: 'Hiking',
      'directions-run': 'Running',
      'directions-bike': 'Cycling',
      'fitness-center': 'Gym',
      'sports-soccer': 'Ball',
      park: 'Tree',
      eco: 'Leaf',
      map: 'Map',
      payments: 'Money',
      'local-gas-station': 'Fuel',
      'table-chart': 'Table',
    },
  ],
  [
    'yellow',
    {
      'sticky-note-2': 'Note',
      'task-alt': 'Check mark',
      lightbulb: 'Idea',
      star: 'Star',
      bookmark: 'Bookmark',
      'receipt-long': 'Receipt',
      'inventory-2': 'Box',
      school: 'School',
      bolt: 'Energy',
      build: 'Tools',
      'sports-bar': 'Beer',
      luggage: 'Luggage',
    },
  ],
  [
    'orange',
    {
      restaurant: 'Restaurant',
      'local-cafe': 'Coffee',
      'local-pizza': 'Pizza',
      'soup-kitchen': 'Cooking',
      'shopping-cart': 'Shopping cart',
      home: 'Home',
      chair: 'Furniture',
      pets: 'Pets',
      place: 'Map pin',
      event: 'Calendar',
      train: 'Train',
      groups: 'People',
    },
  ],
  [
    'pink',
    {
      'credit-card': 'Card',
      favorite: 'Heart',
      medication: 'Medicine',
      'medical-services': 'Health',
      cake: 'Cake',
      'card-giftcard': 'Gift',
      'wine-bar': 'Wine',
      'local-florist': 'Flower',
      checkroom: 'Clothes',
      'child-friendly': 'Baby',
      savings: 'Savings',
      'shopping-bag': 'Shopping bag',
    },
  ],
  [
    'purple',
    {
      'auto-stories': 'Diary',
      'menu-book': 'Book',
      movie: 'Film',
      tv: 'Television',
      'music-note': 'Music',
      album: 'Vinyl',
      'sports-esports': 'Video game',
      casino: 'Dice',
      palette: 'Art',
      'photo-camera': 'Camera',
      bedtime: 'Sleep',
      science: 'Science',
    },
  ],
];

export const LIBRARY_ICONS: LibraryIcon[] = LABELS_BY_HUE.flatMap(([hue, labels]) =>
  Object.entries(labels).map(([name, label]) => ({ name: name as IconName, label, hue })),
);

/** A backup from a later release can name an icon that this catalogue lacks. */
export function getLibraryIcon(name: string): LibraryIcon {
  return LIBRARY_ICONS.find((icon) => icon.name === name) ?? DEFAULT_LIBRARY_ICON;
}
