import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/tokens';
import { ScreenCoverContext } from '@/contexts/ScreenCoverContext';
import { createStylesHook } from '@/contexts/ThemeContext';

import { Snackbar } from './Snackbar';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Buttons that stay visible below the contents. */
  footer?: ReactNode;
  /** A full-width bar that pads the bottom inset itself. */
  bottomBar?: ReactNode;
  /** Drawn over the whole screen, including the header. */
  overlay?: ReactNode;
  /** Raises the snackbar above a floating button or a bottom bar. */
  snackbarOffset?: number;
}

const FOOTER_HEIGHT = SIZES.button + SPACING.lg;

/** The frame of every routed screen: background, safe area and snackbar. */
export function Screen({
  header,
  children,
  footer,
  bottomBar,
  overlay,
  snackbarOffset,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(false);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomBar ? 0 : insets.bottom,
  };
  return (
    <View style={styles.screen}>
      {/* Android has no accessibilityViewIsModal, so covered contents are hidden from TalkBack here. */}
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.fill}
      >
        <View style={[styles.fill, safeAreaStyle]}>
          {header}
          <View style={styles.fill}>{children}</View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
        {bottomBar}
      </View>
      <ScreenCoverContext value={setIsCovered}>{overlay}</ScreenCoverContext>
      {isFocused && <Snackbar bottomOffset={snackbarOffset ?? (footer ? FOOTER_HEIGHT : 0)} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: SIZES.maxFormWidth,
    alignSelf: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    paddingTop: SPACING.sm,
  },
}));
