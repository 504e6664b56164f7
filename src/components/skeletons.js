import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../theme/index.js';
import { useReducedMotion } from './useReducedMotion.js';

const PULSE_DURATION_MS = 1600;

export function Skeleton({ width = '100%', height = 14, radius = radii.badge, style }) {
  return <View style={[styles.shape, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses the Skeleton shapes inside it, and reads as one "Loading" element. */
export function SkeletonGroup({ children, style }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [phase, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, { opacity }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** `leading` is 'avatar', 'cover' or 'none'. */
export function SkeletonRows({ count = 5, leading = 'none', style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          {leading === 'avatar' ? <Skeleton width={44} height={44} radius={radii.pill} /> : null}
          {leading === 'cover' ? <Skeleton width={76} height={76} radius={radii.card} /> : null}
          <View style={styles.rowText}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={16} />
            <Skeleton width="40%" height={12} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonFields({ count = 3 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton width="30%" />
          <Skeleton height={sizes.control} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function SkeletonCards({ count = 2, style }) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.card}>
          <Skeleton height="auto" radius={radii.card} style={styles.cover} />
          <Skeleton width="35%" height={12} />
          <Skeleton width="75%" height={18} />
          <Skeleton width="50%" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  shape: { backgroundColor: colors.skeleton },
  group: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  rowText: { flex: 1, gap: spacing.sm },
  cover: { aspectRatio: 16 / 9 },
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
});
