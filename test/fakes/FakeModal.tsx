import { useEffect, useEffectEvent, useRef } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** React Native's own mock never calls `onDismiss`, which iOS does once the modal has left the screen. */
export default function FakeModal({ visible = true, onDismiss, children, ...modalProps }: ModalProps) {
  const wasVisibleRef = useRef(false);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (wasVisibleRef.current && !visible && Platform.OS === 'ios') notifyDismissal();
    wasVisibleRef.current = visible;
  }, [visible]);

  return visible ? (
    <View testID="modal" {...modalProps}>
      {children}
    </View>
  ) : null;
}
