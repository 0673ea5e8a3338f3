export type FieldValue = string | number | boolean | string[];

/** Values by field id. An empty value, including an unchecked checkbox, is an absent key. */
export type RecordValues = Record<string, FieldValue>;

export interface LibraryRecord {
  id: string;
  libraryId: string;
  values: RecordValues;
  createdAt: string;
  updatedAt: string;
}

/** A record's row number in the local database. It is not stable across a restore. */
export type RecordKey = number;

export interface StoredRecord extends LibraryRecord {
  key: RecordKey;
  deletedAt: string | null;
}

export interface DisplayRecord extends StoredRecord {
  /** Image URIs by attachment id. */
  photoUris: Record<string, string>;
}

/** A photo file. Files are immutable, so duplicated records share a `fileName`. */
export interface Photo {
  id: string;
  fileName: string;
  mimeType: string;
  width: number;
  height: number;
}

export interface Attachment extends Photo {
  recordId: string;
}

/** The unsaved state of the record editor. */
export interface RecordDraft {
  libraryId: string;
  /** Null for a record that has never been saved. */
  recordId: string | null;
  values: RecordValues;
  /** Typed text that does not parse as its field's type, by field id. */
  invalidInputs: Record<string, string>;
  /** Photos in `values` that have no attachment row yet. */
  newPhotos: Photo[];
}
