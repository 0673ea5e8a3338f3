import { type ReactElement, useState } from 'react';

import { PhotoGrid, PhotoTile } from '@/components/photos/PhotoGrid';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { toStringList } from '@/domain/fieldValues';

import type { FieldDisplayProps } from '../fieldProps';
import { DisplayRow } from './DisplayRow';

export function ImageDisplay({ field, value, photoUris }: FieldDisplayProps): ReactElement {
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const uris = toStringList(value).map((photoId) => photoUris[photoId]);
  return (
    <DisplayRow label={field.label}>
      <PhotoGrid>
        {uris.map((uri, index) => (
          <PhotoTile
            key={index}
            uri={uri}
            label={`${field.label}, photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          />
        ))}
      </PhotoGrid>
      <PhotoViewer uris={uris} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
    </DisplayRow>
  );
}
