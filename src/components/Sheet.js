import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, spacing } from '../theme/index.js';
import { IconButton } from './IconButton.js';
import { InsideListContext } from './InsideListContext.js';
import { Text } from './Text.js';
import { useReducedMotion } from './useReducedMotion.js';
import { useSwipeDown } from './useSwipeDown.js';

const SLIDE_DISTANCE = 160;

function SheetContent({ title, message, onClose, footer, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const slideY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  const swipe = useSwipeDown(onClose);
  const transform = [{ translateY: slideY }, { translateY: swipe.offsetY }];

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isMotionReduced ? 0 : durationsMs.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + spacing.xxl }]}
        />
        <Animated.View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.md, transform }]}
        >
          <View style={styles.header}>
            <GestureDetector gesture={swipe.gesture}>
              <View collapsable={false} style={styles.title}>
                <Text variant="section" role="heading" numberOfLines={3}>
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <IconButton icon={X} color="textMuted" label={t('actions.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {message ? <Text color="textMuted">{message}</Text> : null}
            <InsideListContext value={false}>{children}</InsideListContext>
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

/** Closes without animation, because iOS cannot present a modal while another one is dismissing. */
export function Sheet({ visible, ...contentProps }) {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={contentProps.onClose}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.fill}>
        <SheetContent {...contentProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.lg,
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
