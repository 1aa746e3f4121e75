import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { clamp } from '../../domain/numbers/clamp';
import { lengthOf } from '../../domain/time/spans';
import type { Span } from '../../types';

/** A touch that moves less than this many points is a tap, and is about as exact. */
const TAP_SLOP = 5;

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface Scrubbing {
  label: string;
  valueText: string;
  /** How far a screen reader moves it. */
  stepMs: number;
  onStep(ms: number): void;
  /** `near` is all that the finger may have meant. */
  onTap(ms: number, near: Span): void;
  /** Null when the drag is over, or the page has taken it to scroll. */
  onDrag(ms: number | null): void;
  onDrop(ms: number): void;
}

/** Lies over a plot, and turns taps, drags and a screen reader's swipes into times. */
export function Scrubber({
  time,
  atMs,
  label,
  valueText,
  stepMs,
  onStep,
  onTap,
  onDrag,
  onDrop,
}: Scrubbing & { time: Span; atMs: number }) {
  const width = useRef(1);
  const touch = useRef({ locationX: 0, pageX: 0, isDrag: false });
  const inTime = (ms: number) => Math.round(clamp(ms, time.startMs, time.endMs));

  function msOf({ nativeEvent }: GestureResponderEvent, shift = 0) {
    const x = touch.current.locationX + nativeEvent.pageX - touch.current.pageX + shift;
    return inTime(time.startMs + (lengthOf(time) * x) / width.current);
  }

  function move(event: GestureResponderEvent) {
    touch.current.isDrag ||= Math.abs(event.nativeEvent.pageX - touch.current.pageX) > TAP_SLOP;
    if (touch.current.isDrag) {
      onDrag(msOf(event));
    }
  }

  function release(event: GestureResponderEvent) {
    onDrag(null);
    if (touch.current.isDrag) {
      onDrop(msOf(event));
    } else {
      onTap(msOf(event), { startMs: msOf(event, -TAP_SLOP), endMs: msOf(event, TAP_SLOP) });
    }
  }

  return (
    <View
      accessible
      // VoiceOver cannot adjust a view with `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={time.startMs}
      aria-valuemax={time.endMs}
      aria-valuenow={inTime(atMs)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        onStep(inTime(atMs + (actionName === 'increment' ? stepMs : -stepMs)))
      }
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent: { locationX, pageX } }) => {
        touch.current = { locationX, pageX, isDrag: false };
      }}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminationRequest={() => !touch.current.isDrag}
      onResponderTerminate={() => onDrag(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
