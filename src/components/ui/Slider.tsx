import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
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

export function Slider({
  label,
  limits: { min, max, step },
  value,
  valueText,
  onSlide,
  onRelease,
}: Props) {
  const palette = usePalette();
  // The native slider counts whole steps, since its fractions drift.
  const valueAt = (steps: number) => min + Math.round(steps) * step;
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      tapToSeek
      step={1}
      maximumValue={Math.round((max - min) / step)}
      value={Math.round((value - min) / step)}
      onValueChange={steps => onSlide(valueAt(steps))}
      onSlidingComplete={steps => onRelease(valueAt(steps))}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.controlOutline}
      thumbTintColor={palette.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_SIZE } });
