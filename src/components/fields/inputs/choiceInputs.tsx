import { type ReactElement, useState } from 'react';

import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { usePlatform } from '@/contexts/ServicesContext';
import { getInputText } from '@/domain/fieldInputs';
import { toStringList } from '@/domain/fieldValues';
import { toggleItem } from '@/utils/collections';

import { type FieldInputProps, getFormFieldProps } from '../fieldProps';

const NO_OPTION = { value: '', label: 'None' };
const COLLAPSED_OPTION_COUNT = 12;

export function SingleChoiceInput(props: FieldInputProps): ReactElement {
  const { field, value, onChange, onAddOption } = props;
  return (
    <SelectField
      {...getFormFieldProps(props)}
      options={[NO_OPTION, ...field.options.map((option) => ({ value: option, label: option }))]}
      value={getInputText(value)}
      onChange={onChange}
      accessory={
        onAddOption && (
          <IconButton
            variant="square"
            icon="add"
            label={`Add option to ${field.label}`}
            onPress={onAddOption}
          />
        )
      }
    />
  );
}

export function MultiChoiceInput(props: FieldInputProps): ReactElement {
  const { field, value, onChange, onAddOption } = props;
  const { haptics } = usePlatform();
  const [isExpanded, setIsExpanded] = useState(false);
  const choices = toStringList(value);
  const visibleOptions = field.options.filter(
    (option, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || choices.includes(option),
  );
  const hiddenCount = field.options.length - visibleOptions.length;

  const toggleOption = (option: string): void => {
    haptics.playSelection();
    const newChoices = toggleItem(choices, option);
    onChange(field.options.filter((candidate) => newChoices.includes(candidate)));
  };

  return (
    <FormField {...getFormFieldProps(props)}>
      <ChipGroup>
        {visibleOptions.map((option) => {
          const isChecked = choices.includes(option);
          return (
            <Chip
              key={option}
              role="checkbox"
              aria-checked={isChecked}
              label={option}
              tone={isChecked ? 'tag' : 'neutral'}
              leading={<CheckboxMark isChecked={isChecked} size={16} />}
              onPress={() => toggleOption(option)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Chip
            label={`${hiddenCount} more`}
            trailingIcon="expand-more"
            onPress={() => setIsExpanded(true)}
          />
        )}
        {onAddOption && (
          <Chip icon="add" label="Add" aria-label={`Add option to ${field.label}`} onPress={onAddOption} />
        )}
      </ChipGroup>
    </FormField>
  );
}
