import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** A visible secret, in a typeface that tells 0 from O and 1 from l. Not selectable: a copy must expire. */
export function SecretText({ text }: { text: string }): ReactElement {
  return (
    <AppText selectable={false} style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
});
