import { type ReactElement, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PhotoGrid, PhotoTile } from '@/components/photos/PhotoGrid';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_PHOTOS_PER_FIELD } from '@/constants/limits';
import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { type PhotoTarget, usePhotoEditing } from '@/contexts/PhotoEditingContext';
import { usePlatform } from '@/contexts/ServicesContext';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { toStringList } from '@/domain/fieldValues';
import { useAction } from '@/hooks/useAction';
import type { PhotoSource } from '@/platform/pickers';

import { type FieldInputProps, getFormFieldProps } from '../fieldProps';

const SOURCES = {
  gallery: { label: 'Gallery', icon: 'photo-library', deniedTitle: 'Fieldkeep can’t open your photos' },
  camera: { label: 'Camera', icon: 'photo-camera', deniedTitle: 'Fieldkeep can’t use the camera' },
} as const;

function SourceButton({ fieldId, source, fieldLabel }: PhotoTarget & { fieldLabel: string }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { activeTarget, pickPhotos } = usePhotoEditing();
  const { label, icon } = SOURCES[source];
  const isBusy = activeTarget?.fieldId === fieldId && activeTarget.source === source;
  return (
    <Touchable
      aria-label={`${label}, add to ${fieldLabel}`}
      aria-busy={isBusy}
      disabled={activeTarget !== null}
      onPress={() => pickPhotos({ fieldId, source })}
      style={styles.source}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name={icon} size={24} />}
      <AppText variant="captionMedium" color="onSurfaceVariant" maxFontSizeMultiplier={1.3}>
        {isBusy ? 'Adding…' : label}
      </AppText>
    </Touchable>
  );
}

function PermissionNotice({ source }: { source: PhotoSource }): ReactElement {
  const styles = useStyles();
  const { linking } = usePlatform();
  const action = useAction();
  return (
    <Notice
      tone="warning"
      title={SOURCES[source].deniedTitle}
      message="Allow it in your phone’s settings to add photos. You can still save the rest of this entry."
    >
      <Button
        isCompact
        variant="text"
        icon="settings"
        label="Open settings"
        onPress={() =>
          action.run(() => linking.openSettings(), 'Open Settings on your phone and choose Fieldkeep.')
        }
        style={styles.settingsButton}
      />
    </Notice>
  );
}

export function ImageInput(props: FieldInputProps): ReactElement {
  const { field, value, onChange } = props;
  const styles = useStyles();
  const { photoUris, deniedTarget } = usePhotoEditing();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photoIds = toStringList(value);
  const isFull = photoIds.length >= MAX_PHOTOS_PER_FIELD;

  return (
    <FormField
      {...getFormFieldProps(props)}
      hint={
        isFull ? `A field holds up to ${MAX_PHOTOS_PER_FIELD} photos. Remove one to add another.` : undefined
      }
    >
      <PhotoGrid>
        {photoIds.map((photoId, index) => (
          <PhotoTile
            key={photoId}
            uri={photoUris[photoId]}
            label={`${field.label}, photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Touchable
              aria-label={`Remove photo ${index + 1} from ${field.label}`}
              onPress={() => onChange(photoIds.filter((id) => id !== photoId))}
              style={styles.remove}
            >
              <View style={styles.removeMark}>
                <Icon name="close" size={16} color="onPhotoOverlay" />
              </View>
            </Touchable>
          </PhotoTile>
        ))}
        {!isFull && <SourceButton fieldId={field.id} fieldLabel={field.label} source="gallery" />}
        {!isFull && <SourceButton fieldId={field.id} fieldLabel={field.label} source="camera" />}
      </PhotoGrid>
      {deniedTarget?.fieldId === field.id && <PermissionNotice source={deniedTarget.source} />}
      <PhotoViewer
        uris={photoIds.map((photoId) => photoUris[photoId])}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    </FormField>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  source: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  remove: {
    position: 'absolute',
    top: -SPACING.xs,
    end: -SPACING.xs,
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: { padding: SPACING.xs, borderRadius: RADII.round, backgroundColor: colors.photoOverlay },
  settingsButton: { alignSelf: 'flex-start', marginStart: -SPACING.sm, marginBottom: -SPACING.sm },
}));
