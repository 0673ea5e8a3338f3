import { useFormik } from 'formik';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useLibrary } from '@/contexts/LibraryContext';
import { usePlatform } from '@/contexts/ServicesContext';
import type { InputValue } from '@/domain/fieldInputs';
import { toStringList } from '@/domain/fieldValues';
import {
  type EditorDraft,
  type FieldPhoto,
  listUnreceivedPhotos,
  restoreDraftInputs,
} from '@/domain/recordDraft';
import {
  buildRecordFormSchema,
  getNewRecordValues,
  listChangedFieldIds,
  parseRecordInputs,
  type RecordInputs,
  toRecordInputs,
} from '@/domain/recordForm';
import type { AppPlatform } from '@/platform';
import type { EditorSource } from '@/services/drafts';
import type { Field } from '@/types/field';
import type { LibrarySchema } from '@/types/library';
import type { Photo } from '@/types/record';

/** `outdated` means that the record was saved again after the draft was written. */
type DraftStatus = 'none' | 'restored' | 'outdated';

interface FormValues {
  inputs: RecordInputs;
  newPhotos: Photo[];
  photoUris: Record<string, string>;
}

interface FormStart {
  /** The inputs that count as unchanged. */
  baseInputs: RecordInputs;
  baseUpdatedAt: string | undefined;
  initialValues: FormValues;
  draftStatus: DraftStatus;
}

export interface RecordForm extends Pick<FormValues, 'inputs' | 'photoUris'> {
  errors: Record<string, string | undefined>;
  hasChanges: boolean;
  draftStatus: DraftStatus;
  /** Changes identity whenever the form's values change. */
  buildDraft: () => EditorDraft;
  setInput: (fieldId: string, input: InputValue) => void;
  setError: (fieldId: string, message: string | undefined) => void;
  /** Marks every invalid input, and returns the first one's field. */
  validateInputs: () => Promise<Field | undefined>;
}

function getFormStart(
  { clock, locale }: AppPlatform,
  schema: LibrarySchema,
  { record, draft, photoUris }: EditorSource,
  day: string | undefined,
): FormStart {
  const { fields } = schema;
  const baseValues = record?.values ?? getNewRecordValues(schema, clock.getTimeMs(), day);
  const baseInputs = toRecordInputs(fields, baseValues, locale);
  const inputs = draft
    ? restoreDraftInputs({ draft, fields, baseInputs, photoIds: Object.keys(photoUris), format: locale })
    : baseInputs;
  const isRestored = listChangedFieldIds(fields, inputs, baseInputs).length > 0;
  const restoredStatus = draft?.baseUpdatedAt === record?.updatedAt ? 'restored' : 'outdated';
  return {
    baseInputs,
    baseUpdatedAt: record?.updatedAt,
    initialValues: { inputs, newPhotos: draft?.newPhotos ?? [], photoUris },
    draftStatus: isRestored ? restoredStatus : 'none',
  };
}

function addPhotoToForm(values: FormValues, { fieldId, photo }: FieldPhoto): FormValues {
  return {
    ...values,
    inputs: { ...values.inputs, [fieldId]: [...toStringList(values.inputs[fieldId]), photo.id] },
    newPhotos: [...values.newPhotos, photo],
  };
}

/** The record editor's values. It starts from the first `source`, and takes only new photos from later ones. */
export function useRecordForm(source: EditorSource, day: string | undefined): RecordForm {
  const platform = usePlatform();
  const { locale } = platform;
  const schema = useLibrary();
  const { library, fields } = schema;
  const recordId = source.record?.id ?? null;
  const [{ baseInputs, baseUpdatedAt, initialValues, draftStatus }] = useState(() =>
    getFormStart(platform, schema, source, day),
  );

  const { values, errors, setValues, setFieldValue, setFieldError, validateForm } = useFormik({
    initialValues,
    validationSchema: useMemo(() => buildRecordFormSchema(fields, locale), [fields, locale]),
    validateOnChange: false,
    // The editor saves by itself: submitForm ignores a failure that arrives after a relock unmounted the form.
    onSubmit: () => undefined,
  });

  useEffect(() => {
    const photos = source.draft ? listUnreceivedPhotos(source.draft, values.newPhotos) : [];
    if (photos.length === 0) return;
    const photoUris = { ...values.photoUris, ...source.photoUris };
    void setValues(photos.reduce(addPhotoToForm, { ...values, photoUris }));
    for (const { fieldId } of photos) setFieldError(`inputs.${fieldId}`, undefined);
  }, [source, values, setValues, setFieldError]);

  const buildDraft = useCallback(
    (): EditorDraft => ({
      libraryId: library.id,
      recordId,
      ...parseRecordInputs(fields, values.inputs, locale),
      newPhotos: values.newPhotos,
      changedFieldIds: listChangedFieldIds(fields, values.inputs, baseInputs),
      baseUpdatedAt,
    }),
    [library.id, recordId, fields, values, locale, baseInputs, baseUpdatedAt],
  );

  const setError = useCallback<RecordForm['setError']>(
    (fieldId, message) => setFieldError(`inputs.${fieldId}`, message),
    [setFieldError],
  );

  const setInput = useCallback<RecordForm['setInput']>(
    (fieldId, input) => {
      void setFieldValue(`inputs.${fieldId}`, input);
      setError(fieldId, undefined);
    },
    [setFieldValue, setError],
  );

  return {
    inputs: values.inputs,
    photoUris: values.photoUris,
    errors: errors.inputs ?? {},
    hasChanges: listChangedFieldIds(fields, values.inputs, baseInputs).length > 0,
    draftStatus,
    buildDraft,
    setInput,
    setError,
    validateInputs: async () => {
      const { inputs: inputErrors } = await validateForm();
      return fields.find(({ id }) => inputErrors?.[id] !== undefined);
    },
  };
}
