import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme/index.js';
import { BackButton } from './BackButton.js';
import { FloatingBar } from './FloatingBar.js';
import { HeaderActions } from './HeaderActions.js';
import { ScreenBar } from './ScreenBar.js';
import { FixedBody, ScrollingBody } from './ScreenBody.js';
import { ScreenTitle } from './ScreenTitle.js';

// The scroll offset at which a PhotoCarousel at the top has passed under the floating bar.
const OPAQUE_BAR_SCROLL_OFFSET = 160;

/** The frame of every screen. LOOK.md lists the props. */
export function Screen({
  children,
  title,
  eyebrow,
  subtitle,
  titleTrailing,
  barTitle,
  barLeading,
  barDivider = false,
  actions,
  progress,
  banner,
  footer,
  tab = false,
  back = !tab,
  onBack,
  fallbackHref,
  tone = 'light',
  scroll = true,
  padded = true,
  edgeToEdge = false,
  onRefresh,
  scrollRef,
  contentStyle,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isScrolled, setIsScrolled] = useState(false);
  const isPlum = tone === 'plum';
  const hasDarkTop = isPlum || (edgeToEdge && !isScrolled);
  const Body = scroll ? ScrollingBody : FixedBody;
  // The tab bar already covers the bottom inset.
  const bottomInset = tab ? 0 : insets.bottom;
  const hasBar = Boolean(back || barLeading || barTitle || (actions && !title));
  const marginStyle = padded ? null : styles.margins;

  function updateIsScrolled(event) {
    const thresholdOffset = edgeToEdge ? OPAQUE_BAR_SCROLL_OFFSET : spacing.xs;
    setIsScrolled(event.nativeEvent.contentOffset.y > thresholdOffset);
  }

  const backButton = back ? (
    <BackButton
      onPress={onBack}
      fallbackHref={fallbackHref}
      variant={isPlum ? 'onDark' : 'plain'}
      style={styles.backButton}
    />
  ) : null;

  const titleActions = actions && !hasBar ? <HeaderActions>{actions}</HeaderActions> : null;

  const footerView = footer ? (
    <View
      style={[
        styles.footer,
        isPlum && styles.plumFooter,
        { paddingBottom: bottomInset + spacing.md },
      ]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View
      style={[styles.screen, isPlum && styles.plum, { paddingTop: edgeToEdge ? 0 : insets.top }]}
    >
      {isFocused ? <StatusBar style={hasDarkTop ? 'light' : 'dark'} /> : null}
      {hasBar && !edgeToEdge ? (
        <ScreenBar
          leading={barLeading ?? backButton}
          title={barTitle}
          actions={actions}
          onDark={isPlum}
          hasDivider={barDivider || (isScrolled && !isPlum && !progress)}
        />
      ) : null}
      {progress ? <View style={styles.progress}>{progress}</View> : null}
      <Body
        footer={footerView}
        bottomInset={bottomInset}
        onRefresh={onRefresh}
        onScroll={updateIsScrolled}
        scrollRef={scrollRef}
        contentStyle={[padded && styles.margins, contentStyle]}
      >
        {title ? (
          <ScreenTitle
            eyebrow={eyebrow}
            title={title}
            subtitle={subtitle}
            trailing={titleTrailing ?? titleActions}
            onDark={isPlum}
            style={[marginStyle, !hasBar && styles.titleWithoutBar]}
          />
        ) : null}
        {banner}
        {children}
      </Body>
      {edgeToEdge ? (
        <FloatingBar
          isOpaque={isScrolled}
          leading={<BackButton onPress={onBack} fallbackHref={fallbackHref} variant="overlay" />}
          actions={actions}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  plum: { backgroundColor: colors.primary },
  margins: { paddingHorizontal: spacing.screen },
  backButton: { marginLeft: -spacing.md },
  titleWithoutBar: { paddingTop: spacing.lg },
  progress: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: sizes.hairline,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  plumFooter: { borderTopWidth: 0, backgroundColor: colors.primary },
});
