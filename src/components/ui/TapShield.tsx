import { useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TOUCH_SIZE } from '../../theme';
import { DOUBLE_TAP_MS } from './TapGuard';

const useLastTap = create(() => ({ x: 0, y: 0, atMs: -Infinity, isShielded: false }));

/** A press by keyboard or screen reader has no place, and is never half of a double tap. */
function tapOf(press: GestureResponderEvent | undefined) {
  if (!press?.nativeEvent?.pageX) {
    return null;
  }
  const { pageX, pageY, timestamp = press.timeStamp } = press.nativeEvent;
  return { x: pageX, y: pageY, atMs: timestamp };
}

export function shieldPlaceOf(press: GestureResponderEvent) {
  const tap = tapOf(press);
  if (tap) {
    useLastTap.setState({ ...tap, isShielded: true });
  }
}

/** Goes by when the finger touched, since a busy thread raises the shield too late. */
export function isSecondHalfOfDoubleTap(press: GestureResponderEvent) {
  const tap = tapOf(press);
  const last = useLastTap.getState();
  return (
    tap !== null &&
    tap.atMs - last.atMs < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < TOUCH_SIZE / 2
  );
}

/**
 * Covers the place of each tap for a moment. Whatever the tap brings under the finger, be it a
 * field, a slider or the next question, the second half of a double tap does not reach it.
 */
export function TapShield() {
  const tap = useLastTap();
  const frame = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  useEffect(() => {
    if (tap.isShielded) {
      const timer = setTimeout(() => useLastTap.setState({ isShielded: false }), DOUBLE_TAP_MS);
      return () => clearTimeout(timer);
    }
  }, [tap]);

  return (
    <View
      ref={frame}
      aria-hidden
      style={styles.frame}
      onLayout={() =>
        frame.current?.measure((_left, _top, _width, _height, x, y) => setOrigin({ x, y }))
      }
    >
      {tap.isShielded && (
        <View
          collapsable={false}
          style={[styles.shield, { left: tap.x - origin.x, top: tap.y - origin.y }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: TOUCH_SIZE, height: TOUCH_SIZE, margin: -TOUCH_SIZE / 2 },
});
