import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { spacing } from '../theme/index.js';
import { useRefreshControl } from './useRefreshControl.js';

export function ScrollingBody({
  children,
  footer,
  bottomInset,
  contentStyle,
  onRefresh,
  onScroll,
  scrollRef,
}) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={onScroll}
        style={styles.fill}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        // The keyboard covers the home indicator, so the footer's inset slides behind it.
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

export function FixedBody({ children, footer, bottomInset, contentStyle }) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View
        style={[styles.fixedContent, { paddingBottom: footer ? 0 : bottomInset }, contentStyle]}
      >
        {children}
      </View>
      {footer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.lg },
  fixedContent: { flex: 1, gap: spacing.md },
});
