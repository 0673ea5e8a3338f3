import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { SearchContent } from '@/components/search/SearchContent';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/tokens';
import type { ScreenProps } from '@/navigation/routes';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const [searchText, setSearchText] = useState('');

  return (
    <Screen
      header={
        <View style={styles.header}>
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          <SearchField
            autoFocus
            label="Search all libraries"
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      }
    >
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
        <SearchContent searchText={searchText} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    paddingStart: 6,
    paddingEnd: SPACING.lg,
  },
  content: { flex: 1 },
});
