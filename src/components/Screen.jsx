import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../contexts/AdaptersContext';
import { LoadFailureContext } from '../contexts/LoadFailureContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { colors, spacing } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';

/** Returns the bottom safe-area inset, which is zero above the tab bar. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  return isInTab ? 0 : insets.bottom;
}

/**
 * A screen whose `children` scroll by themselves, such as a `CardList`.
 * `toolbar` stays fixed above them, and `footer` stays above the keyboard.
 */
export function Screen({ toolbar, footer, children, ...frameProps }) {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame {...frameProps}>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

/** A screen that scrolls its padded `children` and keeps the focused field visible. */
export function ScrollScreen({
  footer,
  onRefresh,
  contentStyle,
  children,
  ...frameProps
}) {
  const bottomInset = useBottomInset();
  const refreshProps = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.gutter}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        style={styles.fill}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.gutter + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

/**
 * With `hasDarkHeader`, the status bar is light and `header` must pad for it.
 * A load failure among `children` replaces the connection banner, which would repeat it.
 */
function ScreenFrame({
  header,
  hasDarkHeader,
  background,
  offlineMessage,
  children,
}) {
  const { StatusBar } = useAdapters();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [failureCount, setFailureCount] = useState(0);
  return (
    <View style={[styles.frame, !hasDarkHeader && { paddingTop: insets.top }]}>
      {background}
      {header}
      {failureCount === 0 && (
        <ConnectionBanner offlineMessage={offlineMessage} />
      )}
      <LoadFailureContext value={setFailureCount}>
        {children}
      </LoadFailureContext>
      {isFocused && (
        <StatusBar
          barStyle={hasDarkHeader ? 'light-content' : 'dark-content'}
        />
      )}
    </View>
  );
}

function Footer({ children }) {
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
