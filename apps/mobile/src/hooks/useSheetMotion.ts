import { useEffect, useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Reanimated skips these when the phone asks for reduced motion.
const RISE = { duration: 260, easing: Easing.out(Easing.cubic) };
const FALL = { duration: 170, easing: Easing.in(Easing.quad) };

const DRAG_TO_CLOSE = 72;

/** Slides a sheet in and out, and lets a finger drag it. `shown` lasts until it has slid out. */
export function useSheetMotion(visible: boolean, onDraggedAway: () => void) {
  const [shown, setShown] = useState(visible);
  const openness = useSharedValue(0);
  const dragged = useSharedValue(0);
  const dragStart = useRef(0);

  if (visible && !shown) setShown(true);

  useEffect(() => {
    if (!shown) return;
    if (visible) {
      openness.set(withTiming(1, RISE));
    } else {
      openness.set(
        withTiming(0, FALL, (finished) => {
          if (finished) scheduleOnRN(setShown, false);
        }),
      );
    }
  }, [visible, shown, openness]);

  const distanceOf = (event: GestureResponderEvent) =>
    Math.max(event.nativeEvent.pageY - dragStart.current, 0);
  const letGo = () => dragged.set(withTiming(0, FALL));

  const dragHandlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      dragStart.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => dragged.set(distanceOf(event)),
    onResponderTerminate: letGo,
    onResponderRelease: (event) => {
      letGo();
      if (distanceOf(event) > DRAG_TO_CLOSE) onDraggedAway();
    },
  };

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openness.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(1 - openness.get()) * 100}%` }, { translateY: dragged.get() }],
  }));

  return { shown, scrimStyle, panelStyle, dragHandlers };
}
