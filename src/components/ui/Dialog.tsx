import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

interface DialogProps extends ModalFrameProps {
  title: string;
  /** Buttons, with the main one first. They are stacked so that long labels and large text fit. */
  actions: ReactNode;
}

export function Dialog({ title, actions, children, ...modalProps }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame label={title} {...modalProps}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View onAccessibilityEscape={modalProps.onClose} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: 20, paddingBottom: SPACING.md },
  actions: { gap: SPACING.sm, padding: 20, paddingTop: SPACING.sm },
}));
