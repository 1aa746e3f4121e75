import NativeSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import type { Limits } from '../../domain/settings/defaults';
import { TOUCH_SIZE, usePalette } from '../../theme';

interface Props {
  label: string;
  limits: Limits;
  value: number;
  valueText: string;
  onSlide(value: number): void;
  onRelease(value: number): void;
}

const DIRECTION_KNOWN_AFTER = 8;

const placeOf = ({ nativeEvent: { touches } }: GestureResponderEvent) => ({
  x: touches[0].pageX,
  y: touches[0].pageY,
});

export function Slider({
  label,
  limits: { min, max, step },
  value,
  valueText,
  onSlide,
  onRelease,
}: Props) {
  const palette = usePalette();
  const touch = useRef<{ x: number; y: number; isScroll?: boolean } | null>(null);
  const slidFrom = useRef<number | null>(null);
  const [resets, setResets] = useState(0);
  // The native slider counts whole steps, since its fractions drift.
  const valueAt = (steps: number) => min + Math.round(steps) * step;

  function followTouch(move: GestureResponderEvent) {
    if (touch.current) {
      const { x, y } = placeOf(move);
      const [across, down] = [Math.abs(x - touch.current.x), Math.abs(y - touch.current.y)];
      if (Math.max(across, down) > DIRECTION_KNOWN_AFTER) {
        touch.current.isScroll ??= down > across;
      }
    }
  }

  function change(steps: number) {
    if (slidFrom.current === null) {
      // A screen reader moves the slider without a start or an end.
      onRelease(valueAt(steps));
    } else if (!touch.current?.isScroll) {
      onSlide(valueAt(steps));
    }
  }

  function release(steps: number) {
    const from = slidFrom.current ?? value;
    slidFrom.current = null;
    if (touch.current?.isScroll) {
      // The thumb has followed the finger, and only a new slider puts it back.
      setResets(resets + 1);
      onRelease(from);
    } else {
      onRelease(valueAt(steps));
    }
  }

  return (
    <View
      style={styles.frame}
      onTouchStart={start => (touch.current = placeOf(start))}
      onTouchMove={followTouch}
    >
      <NativeSlider
        key={resets}
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        tapToSeek
        step={1}
        maximumValue={Math.round((max - min) / step)}
        value={Math.round((value - min) / step)}
        onSlidingStart={() => (slidFrom.current = value)}
        onValueChange={change}
        onSlidingComplete={release}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.controlOutline}
        thumbTintColor={palette.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // The library gives Android's track no height. In a row, it stretches to ours.
  slider: { flexDirection: 'row', height: TOUCH_SIZE },
});
