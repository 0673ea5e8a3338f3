import { createContext, use } from 'react';

import type { PhotoSource } from '@/platform/pickers';

export interface PhotoTarget {
  fieldId: string;
  source: PhotoSource;
}

export interface PhotoEditing {
  /** Image URIs by photo id. */
  photoUris: Record<string, string>;
  /** The picker call that is open, or whose photos are being resized. */
  activeTarget: PhotoTarget | null;
  /** The last picker call, if its permission was denied. */
  deniedTarget: PhotoTarget | null;
  pickPhotos: (target: PhotoTarget) => void;
}

export const PhotoEditingContext = createContext<PhotoEditing | null>(null);

export function usePhotoEditing(): PhotoEditing {
  const photoEditing = use(PhotoEditingContext);
  if (!photoEditing) throw new Error('usePhotoEditing called outside PhotoEditingContext');
  return photoEditing;
}
