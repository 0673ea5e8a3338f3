import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ReorderSheet } from '@/components/reorder/ReorderSheet';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { TextPromptDialog } from '@/components/ui/TextPromptDialog';
import { MAX_OPTION_COUNT } from '@/constants/limits';
import { getOptionNameError } from '@/domain/libraryValidation';
import { useOptionRemoval } from '@/hooks/fieldEditor/useOptionRemoval';
import type { Field } from '@/types/field';
import type { EditedOption } from '@/types/libraryForm';

interface OptionsEditorProps {
  options: EditedOption[];
  storedField: Field | undefined;
  error: string | undefined;
  onChange: (options: EditedOption[]) => void;
}

const INITIAL_CHIP_COUNT = 30;

function getHint(optionCount: number): string | undefined {
  if (optionCount >= MAX_OPTION_COUNT) return `A field can have at most ${MAX_OPTION_COUNT} options`;
  return optionCount > 0 ? 'Tap an option to rename or reorder it' : undefined;
}

function splitOptionNames(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((name) => name !== '');
}

function getAdditionError(text: string, existingNames: readonly string[]): string | undefined {
  const [firstName = '', ...otherNames] = splitOptionNames(text);
  return getOptionNameError(firstName, [...existingNames, ...otherNames]);
}

export function OptionsEditor({ options, storedField, error, onChange }: OptionsEditorProps): ReactElement {
  const [dialog, setDialog] = useState<'add' | 'menu' | 'rename' | 'reorder' | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [areAllVisible, setAreAllVisible] = useState(false);
  const { requestRemoval, removalDialog } = useOptionRemoval(storedField, (removedOption) =>
    onChange(options.filter((option) => option !== removedOption)),
  );
  const names = options.map((option) => option.name);
  const visibleOptions = areAllVisible ? options : options.slice(0, INITIAL_CHIP_COUNT);
  const selectedName = names[selectedIndex] ?? '';
  const unselectedNames = names.filter((name) => name !== selectedName);

  const openMenu = (index: number): void => {
    setSelectedIndex(index);
    setDialog('menu');
  };

  const addOptions = (text: string | null): void => {
    setDialog(null);
    if (text === null) return;
    setAreAllVisible(true);
    onChange([...options, ...splitOptionNames(text).map((name) => ({ name, sourceName: null }))]);
  };

  const renameOption = (name: string | null): void => {
    setDialog(null);
    if (name === null) return;
    onChange(options.map((option, index) => (index === selectedIndex ? { ...option, name } : option)));
  };

  const reorderOptions = (orderedOptions: EditedOption[] | null): void => {
    setDialog(null);
    if (orderedOptions) onChange(orderedOptions);
  };

  return (
    <View>
      <FormField label="Options" isLabelHidden error={error} hint={getHint(options.length)}>
        <ChipGroup>
          {visibleOptions.map((option, index) => (
            <Chip
              key={option.name}
              label={option.name}
              tone="tag"
              onPress={() => openMenu(index)}
              onRemove={() => requestRemoval(option)}
            />
          ))}
          {visibleOptions.length < options.length && (
            <Chip label={`Show all ${options.length}`} onPress={() => setAreAllVisible(true)} />
          )}
          {options.length < MAX_OPTION_COUNT && (
            <Chip label="Add options" icon="add" onPress={() => setDialog('add')} />
          )}
        </ChipGroup>
      </FormField>
      <MenuSheet
        title={selectedName}
        isVisible={dialog === 'menu'}
        onClose={() => setDialog(null)}
        items={[
          { label: 'Rename', icon: 'edit', onSelect: () => setDialog('rename') },
          options.length > 1 && {
            label: 'Reorder',
            icon: 'swap-vert',
            description: 'Entries sort in the order of the options',
            onSelect: () => setDialog('reorder'),
          },
        ]}
      />
      {dialog === 'add' && (
        <TextPromptDialog
          isMultiline
          title="Add options"
          label="New options"
          hint="Type or paste one option on each line"
          confirmLabel="Add"
          getError={(text) => getAdditionError(text, names)}
          onResult={addOptions}
        />
      )}
      {dialog === 'rename' && (
        <TextPromptDialog
          title="Rename option"
          label="Option name"
          confirmLabel="Rename"
          initialText={selectedName}
          getError={(name) => getOptionNameError(name, unselectedNames)}
          onResult={renameOption}
        />
      )}
      {dialog === 'reorder' && (
        <ReorderSheet
          title="Reorder options"
          items={options}
          anchorIndex={selectedIndex}
          getKey={(option) => option.name}
          getLabel={(option) => option.name}
          onResult={reorderOptions}
        />
      )}
      {removalDialog}
    </View>
  );
}
