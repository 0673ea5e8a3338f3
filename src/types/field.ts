export const FIELD_TYPES = [
  'text',
  'longText',
  'number',
  'date',
  'dateTime',
  'checkbox',
  'singleChoice',
  'multiChoice',
  'rating',
  'url',
  'phone',
  'email',
  'image',
  'secret',
] as const;

export type FieldType = (typeof FIELD_TYPES)[number];

/** The part of a field that a user or a template defines. */
export interface FieldDefinition {
  label: string;
  type: FieldType;
  required: boolean;
  options: string[];
}

export interface Field extends FieldDefinition {
  id: string;
  libraryId: string;
  position: number;
}
