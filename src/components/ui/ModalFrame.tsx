import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';

export interface ModalFrameProps {
  isVisible: boolean;
  /** Called for a tap on the scrim and for Android's back button. */
  onClose: () => void;
  /** Called once the modal has left the screen. iOS cannot present another modal or a picker before then. */
  onClosed?: () => void;
  children: ReactNode;
}

/** The native modal, scrim and keyboard avoidance of sheets, dialogs and the photo viewer. */
export function ModalFrame({
  isVisible,
  onClose,
  onClosed,
  label,
  children,
}: ModalFrameProps & { label: string }): ReactElement | null {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const wasVisibleRef = useRef(false);
  const hasDismissEvent = Platform.OS === 'ios';

  const notifyClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => {
    if (wasVisibleRef.current && !isVisible && !hasDismissEvent) notifyClosed();
    wasVisibleRef.current = isVisible;
  }, [isVisible, hasDismissEvent]);

  // A screen has several sheets that are rarely opened, and each would add to every render.
  const [hasBeenVisible, setHasBeenVisible] = useState(isVisible);
  if (isVisible && !hasBeenVisible) setHasBeenVisible(true);
  if (!hasBeenVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={hasDismissEvent ? onClosed : undefined}
    >
      <GestureHandlerRootView style={styles.root}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          importantForAccessibility="no"
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
