import { useNavigation, useRoute } from '@react-navigation/native';
import { type FormikErrors, getIn, useFormik, validateYupSchema, yupToFormErrors } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';

import { toLibraryDefinition } from '@/domain/libraryForm';
import { libraryDefinitionSchema } from '@/domain/libraryValidation';
import { clearUnsavedForm, getUnsavedForm, setUnsavedForm } from '@/stores/fieldEditorStore';
import type { LibraryForm } from '@/types/libraryForm';

import { useDiscardGuard } from '../useDiscardGuard';

export interface FieldErrors {
  labelError?: string;
  optionsError?: string;
}

export interface LibraryFormErrors {
  nameError?: string;
  fieldCountError?: string;
  /** By field id; only fields with an error are present. */
  fieldErrors: Record<string, FieldErrors>;
}

export interface LibraryFormState {
  values: LibraryForm;
  errors: LibraryFormErrors;
  hasChanges: boolean;
  /** Its identity is stable. */
  updateValues: (update: (values: LibraryForm) => LibraryForm) => unknown;
  /** Validates the form, then calls one of the two callbacks. */
  submitForm: (onValid: () => void, onInvalid: (errors: LibraryFormErrors) => void) => Promise<void>;
  /** Call after a save, before leaving the screen. */
  finishEditing: () => void;
  discardDialog: ReactElement | null;
}

function validateLibraryForm(values: LibraryForm): Promise<FormikErrors<LibraryForm>> {
  return validateYupSchema(toLibraryDefinition(values), libraryDefinitionSchema).then(
    () => ({}),
    yupToFormErrors<LibraryForm>,
  );
}

function indexErrors({ fields }: LibraryForm, errors: FormikErrors<LibraryForm>): LibraryFormErrors {
  const getMessage = (path: string): string | undefined => {
    const message: unknown = getIn(errors, path);
    return typeof message === 'string' ? message : undefined;
  };
  const fieldErrors: LibraryFormErrors['fieldErrors'] = {};
  fields.forEach(({ id }, index) => {
    const labelError = getMessage(`fields[${index}].label`);
    const optionsError = getMessage(`fields[${index}].options`);
    if (labelError ?? optionsError) fieldErrors[id] = { labelError, optionsError };
  });
  return { nameError: getMessage('name'), fieldCountError: getMessage('fields'), fieldErrors };
}

/** The state of the field editor. Errors appear at the first submit, and follow every change after it. */
export function useLibraryForm(getBaseValues: () => LibraryForm): LibraryFormState {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const [baseValues] = useState(getBaseValues);
  const [initialValues] = useState(() => getUnsavedForm(routeKey) ?? baseValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { values, errors, setValues, validateForm } = useFormik({
    initialValues,
    validate: validateLibraryForm,
    validateOnChange: isSubmitted,
    // submitForm below needs the errors of a failed validation, which Formik's own submit does not return.
    onSubmit: () => undefined,
  });
  const hasChanges = JSON.stringify(values) !== JSON.stringify(baseValues);
  const { allowLeaving, discardDialog } = useDiscardGuard(hasChanges, clearUnsavedForm);

  useEffect(() => {
    if (hasChanges) setUnsavedForm(routeKey, values);
    else clearUnsavedForm();
  }, [hasChanges, routeKey, values]);

  const submitForm: LibraryFormState['submitForm'] = async (onValid, onInvalid) => {
    setIsSubmitted(true);
    const newErrors = await validateForm();
    // A saved editor still receives taps while it slides away.
    if (!navigation.isFocused()) return;
    if (Object.keys(newErrors).length === 0) onValid();
    else onInvalid(indexErrors(values, newErrors));
  };

  const finishEditing = (): void => {
    allowLeaving();
    clearUnsavedForm();
  };

  return {
    values,
    errors: indexErrors(values, errors),
    hasChanges,
    updateValues: setValues,
    submitForm,
    finishEditing,
    discardDialog,
  };
}
