import type { ComponentType } from 'react';

import type { FieldType } from '@/types/field';

import { ImageDisplay } from './displays/ImageDisplay';
import { EmailDisplay, PhoneDisplay, UrlDisplay } from './displays/linkDisplays';
import { SecretDisplay } from './displays/SecretDisplay';
import {
  CheckboxDisplay,
  ChoiceDisplay,
  DateDisplay,
  PlainDisplay,
  RatingDisplay,
  TextDisplay,
} from './displays/valueDisplays';
import type { FieldDisplayProps, FieldInputProps } from './fieldProps';
import { MultiChoiceInput, SingleChoiceInput } from './inputs/choiceInputs';
import { ImageInput } from './inputs/ImageInput';
import {
  EmailInput,
  LongTextInput,
  NumberInput,
  PhoneInput,
  ShortTextInput,
  UrlInput,
} from './inputs/keyboardInputs';
import { SecretInput } from './inputs/SecretInput';
import { CheckboxInput, DateInput, RatingInput } from './inputs/selectionInputs';

interface FieldComponents {
  Input: ComponentType<FieldInputProps>;
  /** One row of the record detail. */
  Display: ComponentType<FieldDisplayProps>;
}

/** The counterpart of `FIELD_TYPE_DEFINITIONS`. */
export const FIELD_COMPONENTS: Record<FieldType, FieldComponents> = {
  text: { Input: ShortTextInput, Display: TextDisplay },
  longText: { Input: LongTextInput, Display: PlainDisplay },
  number: { Input: NumberInput, Display: PlainDisplay },
  date: { Input: DateInput, Display: DateDisplay },
  dateTime: { Input: DateInput, Display: DateDisplay },
  checkbox: { Input: CheckboxInput, Display: CheckboxDisplay },
  singleChoice: { Input: SingleChoiceInput, Display: ChoiceDisplay },
  multiChoice: { Input: MultiChoiceInput, Display: ChoiceDisplay },
  rating: { Input: RatingInput, Display: RatingDisplay },
  url: { Input: UrlInput, Display: UrlDisplay },
  phone: { Input: PhoneInput, Display: PhoneDisplay },
  email: { Input: EmailInput, Display: EmailDisplay },
  image: { Input: ImageInput, Display: ImageDisplay },
  secret: { Input: SecretInput, Display: SecretDisplay },
};
