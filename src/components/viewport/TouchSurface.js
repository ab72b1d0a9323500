import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/**
 * Fills its parent and passes touches, in points from its corner, to a GestureArbiter.
 *
 * A Pan gesture supplies them because it activates and ends by itself. A Manual
 * gesture can change state only from a worklet, and tools run on the JavaScript thread.
 */
export function TouchSurface({ arbiter, ...viewProps }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('touch-surface')
        .runOnJS(true)
        .minDistance(0)
        .onTouchesDown(({ changedTouches, allTouches }) => {
          // The first touch of a gesture drops any pointer whose release was never reported.
          if (changedTouches.length === allTouches.length) {
            arbiter.cancelGesture();
          }
          arbiter.handleTouchesDown(changedTouches);
        })
        .onTouchesMove(event => arbiter.handleTouchesMove(event.changedTouches))
        .onTouchesUp(event => arbiter.handleTouchesUp(event.changedTouches))
        .onTouchesCancelled(() => arbiter.cancelGesture()),
    [arbiter],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...viewProps}
      />
    </GestureDetector>
  );
}
