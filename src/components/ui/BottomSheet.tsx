import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING, TRANSITION_DURATION_MS } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalFrame, type ModalFrameProps } from './ModalFrame';

export interface BottomSheetProps extends ModalFrameProps {
  title: string;
  /** Stays visible below the scrolling contents. */
  footer?: ReactNode;
  /** False for contents that scroll by themselves. */
  isScrollable?: boolean;
}

const ENTRY_OFFSET = 80;
const DISMISS_DRAG_DISTANCE = 70;

function SheetPanel({
  title,
  footer,
  isScrollable = true,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS })), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
      else offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
    });

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fixedContent]}>{children}</View>
        )}
        {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

/** `children` are mounted only while the sheet is visible, so their state starts anew each time. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  return (
    <ModalFrame
      label={props.title}
      isVisible={props.isVisible}
      onClose={props.onClose}
      onClosed={props.onClosed}
    >
      <SheetPanel {...props} />
    </ModalFrame>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: isDark ? `0 -1px 0 ${colors.divider}` : undefined,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingStart: SPACING.lg },
  title: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.xs },
  fixedContent: { flexShrink: 1 },
  footer: { padding: SPACING.lg, paddingTop: SPACING.xs },
}));
