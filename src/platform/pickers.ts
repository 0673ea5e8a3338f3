import type { ComponentType } from 'react';

import type { FilePath } from './fileSystem';

export type PhotoSource = 'gallery' | 'camera';

export interface PixelSize {
  width: number;
  height: number;
}

export interface PickedPhoto extends PixelSize {
  uri: string;
}

export type PhotoPickResult =
  { status: 'picked'; photos: PickedPhoto[] } | { status: 'cancelled' } | { status: 'denied' };

/** One side in pixels; the other follows the aspect ratio. */
export type ResizeTarget = { width: number } | { height: number };

export interface PhotoPicker {
  pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult>;
  /** Returns the result of a picker call during which Android killed the app. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
  /** Re-encodes as a JPEG without metadata at `destination`, and deletes the picker's copy. */
  saveAsJpeg(
    photo: PickedPhoto,
    resizeTarget: ResizeTarget | null,
    destination: FilePath,
  ): Promise<PixelSize>;
  clearImageCache(): Promise<void>;
}

export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report it. */
  byteCount: number | null;
  /** Places the document's contents at `destination`. Call it at most once. */
  copyTo(destination: FilePath): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export type DatePickerMode = 'date' | 'dateTime';

export interface InlineDatePickerProps {
  mode: DatePickerMode;
  value: Date;
  accentColor: string;
  isDark: boolean;
  onChange: (value: Date) => void;
}

/** Android opens system dialogs; iOS supplies a view, which the app displays in a bottom sheet. */
export type DatePicker =
  | {
      kind: 'dialog';
      /** Aborting `signal` dismisses the dialog. */
      open(mode: DatePickerMode, value: Date, signal: AbortSignal): Promise<Date | null>;
    }
  | { kind: 'inline'; View: ComponentType<InlineDatePickerProps> };
