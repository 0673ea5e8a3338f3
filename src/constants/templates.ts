import type { FieldDefinition, FieldType } from '@/types/field';
import type { Template } from '@/types/library';

function defineField(label: string, type: FieldType, options: string[] = []): FieldDefinition {
  return { label, type, options, required: false };
}

function defineRequiredField(label: string, type: FieldType): FieldDefinition {
  return { ...defineField(label, type), required: true };
}

export const TEMPLATES: Template[] = [
  {
    key: 'stickyNotes',
    name: 'Sticky notes',
    icon: 'sticky-note-2',
    defaultView: 'list',
    fields: [
      defineField('Title', 'text'),
      defineField('Note', 'longText'),
      defineField('Label', 'singleChoice', ['Idea', 'Home', 'Work', 'Shopping']),
    ],
  },
  {
    key: 'contacts',
    name: 'Contacts',
    icon: 'contacts',
    defaultView: 'list',
    fields: [
      defineRequiredField('Name', 'text'),
      defineField('Phone', 'phone'),
      defineField('E-mail', 'email'),
      defineField('Birthday', 'date'),
      defineField('Address', 'longText'),
      defineField('Photo', 'image'),
    ],
  },
  {
    key: 'todo',
    name: 'To-do',
    icon: 'task-alt',
    defaultView: 'list',
    fields: [
      defineRequiredField('Task', 'text'),
      defineField('Done', 'checkbox'),
      defineField('Due date', 'date'),
      defineField('Priority', 'singleChoice', ['High', 'Medium', 'Low']),
      defineField('Notes', 'longText'),
    ],
  },
  {
    key: 'passwords',
    name: 'Passwords',
    icon: 'vpn-key',
    defaultView: 'list',
    fields: [
      defineRequiredField('Service', 'text'),
      defineField('Username', 'text'),
      defineField('Website', 'url'),
      defineField('Password', 'secret'),
      defineField('Notes', 'longText'),
    ],
  },
  {
    key: 'cards',
    name: 'Cards',
    icon: 'credit-card',
    defaultView: 'list',
    fields: [
      defineRequiredField('Card', 'text'),
      defineField('Holder', 'text'),
      defineField('Expiry', 'text'),
      defineField('Number', 'secret'),
      defineField('Security code', 'secret'),
      defineField('PIN', 'secret'),
      defineField('Bank phone', 'phone'),
    ],
  },
  {
    key: 'restaurants',
    name: 'Restaurants',
    icon: 'restaurant',
    defaultView: 'list',
    fields: [
      defineRequiredField('Name', 'text'),
      defineField('Location', 'text'),
      defineField('Genre', 'singleChoice', ['Thai', 'Italian', 'Japanese', 'Indian', 'Mexican', 'Café']),
      defineField('Website', 'url'),
      defineField('Rating', 'rating'),
    ],
  },
  {
    key: 'diary',
    name: 'Diary',
    icon: 'auto-stories',
    defaultView: 'calendar',
    fields: [
      defineField('Title', 'text'),
      defineRequiredField('Date', 'date'),
      defineField('Mood', 'singleChoice', ['Happy', 'Calm', 'Tired', 'Anxious', 'Sad']),
      defineField('Photos', 'image'),
      defineField('Story', 'longText'),
    ],
  },
  {
    key: 'weightLog',
    name: 'Weight log',
    icon: 'monitor-weight',
    defaultView: 'graph',
    fields: [
      defineRequiredField('Date', 'date'),
      defineRequiredField('Weight', 'number'),
      defineField('Note', 'text'),
    ],
  },
];

export function findTemplate(key: string | null): Template | undefined {
  return TEMPLATES.find((template) => template.key === key);
}
