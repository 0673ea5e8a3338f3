import type { FieldDefinition } from './field';

export interface EditedOption {
  name: string;
  /** The stored option or value that this option stands for; null for one that the user added. */
  sourceName: string | null;
}

export interface EditedField extends Omit<FieldDefinition, 'options'> {
  /** The id of a stored field, or a new id. */
  id: string;
  /** Kept while the type is not a choice, so that changing the type back loses nothing. */
  options: EditedOption[];
}

/** The values of the field editor. */
export interface LibraryForm {
  name: string;
  icon: string;
  fields: EditedField[];
}
