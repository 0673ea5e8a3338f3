import type { Field, FieldDefinition } from './field';

export const VIEW_TYPES = ['list', 'imageList', 'calendar', 'graph'] as const;

export type ViewType = (typeof VIEW_TYPES)[number];

export interface Library {
  id: string;
  name: string;
  icon: string;
  sortOrder: number;
  defaultView: ViewType;
  calendarFieldId: string | null;
  graphXFieldId: string | null;
  graphYFieldId: string | null;
  lockHash: string | null;
  lockSalt: string | null;
  templateKey: string | null;
  createdAt: string;
  updatedAt: string;
}

/** A library with its fields in position order. */
export interface LibrarySchema {
  library: Library;
  fields: Field[];
}

export interface LibrarySummary {
  library: Library;
  /** Null while the library is locked. */
  recordCount: number | null;
}

export interface Template {
  key: string;
  name: string;
  icon: string;
  defaultView: ViewType;
  fields: FieldDefinition[];
}
