import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { BareTextInput } from './BareTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const MAX_SEARCH_LENGTH = 200;

/** Fills the available width of a row. */
export function SearchField({ label, placeholder = label, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={21} />
      <BareTextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="muted"
          icon="close"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceVariant,
  },
  input: { padding: SPACING.sm },
}));
