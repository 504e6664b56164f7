import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, durationsMs, radii } from '../theme/index.js';
import { useReducedMotion } from './useReducedMotion.js';

const THUMB_TRAVEL = 20;

/** Draws the state of a SwitchRow, which handles the press. */
export function Toggle({ isOn }) {
  const isMotionReduced = useReducedMotion();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const duration = isMotionReduced ? 0 : durationsMs.fast;
    const animation = Animated.timing(translateX, {
      toValue: thumbOffset,
      duration,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [translateX, thumbOffset, isMotionReduced]);

  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.background },
});
