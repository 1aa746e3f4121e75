import { useEffect, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { TOUCH_SIZE } from '../../theme';
import { DOUBLE_TAP_MS } from './TapGuard';

const useLastTap = create<{ x: number; y: number } | null>(() => null);

/** A press by keyboard or screen reader has no place, and needs no shield. */
export function shieldPlaceOf(press: GestureResponderEvent | undefined) {
  if (press?.nativeEvent?.pageX) {
    useLastTap.setState({ x: press.nativeEvent.pageX, y: press.nativeEvent.pageY });
  }
}

/**
 * Covers the place of each tap for a moment. Whatever the tap brings under the finger, be it a
 * screen, a row or the next question, the second half of a double tap does not reach it.
 */
export function TapShield() {
  const tap = useLastTap();
  const frame = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  useEffect(() => {
    const timer = tap && setTimeout(() => useLastTap.setState(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer ?? undefined);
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
      {tap && (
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
