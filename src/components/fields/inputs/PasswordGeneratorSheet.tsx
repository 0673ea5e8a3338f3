import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import {
  type CharacterSetName,
  generatePassword,
  type GeneratorOptions,
  MAX_GENERATED_LENGTH,
  MIN_GENERATED_LENGTH,
} from '@/domain/passwordGenerator';
import { toggleItem } from '@/utils/collections';

import { SecretText } from '../SecretText';

interface PasswordGeneratorSheetProps {
  onAccept: (password: string) => void;
  onClosed: () => void;
}

const SETS: { name: CharacterSetName; label: string }[] = [
  { name: 'lowercase', label: 'Lowercase letters' },
  { name: 'uppercase', label: 'Capital letters' },
  { name: 'digits', label: 'Digits' },
  { name: 'symbols', label: 'Symbols' },
];

const COMMON_LENGTHS = [6, 12, 20, 32].map((length) => ({ value: length, label: String(length) }));
const DEFAULT_OPTIONS: GeneratorOptions = { length: 20, setNames: SETS.map(({ name }) => name) };

function LengthStepper({
  length,
  onChange,
}: {
  length: number;
  onChange: (length: number) => void;
}): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        variant="round"
        icon="remove"
        label="Shorter"
        isDisabled={length <= MIN_GENERATED_LENGTH}
        onPress={() => onChange(length - 1)}
      />
      <AppText aria-live="polite" variant="bodyStrong" align="center" style={styles.length}>
        {length}
      </AppText>
      <IconButton
        variant="round"
        icon="add"
        label="Longer"
        isDisabled={length >= MAX_GENERATED_LENGTH}
        onPress={() => onChange(length + 1)}
      />
    </View>
  );
}

/** Mount it to open it, and unmount it in `onClosed`. */
export function PasswordGeneratorSheet({ onAccept, onClosed }: PasswordGeneratorSheetProps): ReactElement {
  const { crypto } = usePlatform();
  const createPassword = (options: GeneratorOptions): string =>
    generatePassword(options, (byteCount) => crypto.getRandomBytes(byteCount));
  const [isVisible, setIsVisible] = useState(true);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [password, setPassword] = useState(() => createPassword(DEFAULT_OPTIONS));

  const regeneratePassword = (changes: Partial<GeneratorOptions> = {}): void => {
    const newOptions = { ...options, ...changes };
    setOptions(newOptions);
    setPassword(createPassword(newOptions));
  };

  const acceptPassword = (): void => {
    onAccept(password);
    setIsVisible(false);
  };

  return (
    <BottomSheet
      title="Generate a password"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
      footer={<Button label="Use this password" onPress={acceptPassword} />}
    >
      <Card style={styles.result}>
        <View style={styles.password}>
          <SecretText text={password} />
        </View>
        <IconButton
          variant="round"
          icon="refresh"
          label="Generate another"
          onPress={() => regeneratePassword()}
        />
      </Card>
      <SegmentedControl
        label="Common lengths"
        options={COMMON_LENGTHS}
        value={options.length}
        onChange={(length) => regeneratePassword({ length })}
      />
      <RowGroup>
        <Row
          label="Length"
          trailing={
            <LengthStepper length={options.length} onChange={(length) => regeneratePassword({ length })} />
          }
        />
        {SETS.map(({ name, label }) => {
          const setNames = toggleItem(options.setNames, name);
          return (
            <SwitchRow
              key={name}
              label={label}
              isChecked={options.setNames.includes(name)}
              disabled={setNames.length === 0}
              onPress={() => regeneratePassword({ setNames })}
            />
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  password: { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.xs },
  length: { minWidth: 44 },
});
