import { useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 8;
const SWIPE_DISTANCE = 80;
const SWIPE_VELOCITY = 800;

/** Returns a pan `gesture` that calls `onSwipe`, and the animated `offsetY` of the finger. */
export function useSwipeDown(onSwipe) {
  const [offsetY] = useState(() => new Animated.Value(0));

  const gesture = Gesture.Pan()
    .withTestId('swipe-down')
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offsetY.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // Also after a swipe, because onSwipe may leave the view mounted.
      Animated.spring(offsetY, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
      if (isCompleted && (translationY > SWIPE_DISTANCE || velocityY > SWIPE_VELOCITY)) onSwipe();
    });

  return { gesture, offsetY };
}
