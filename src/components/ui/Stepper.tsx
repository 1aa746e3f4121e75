import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Limits } from '../../domain/settings/defaults';
import { SPACE } from '../../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Slider } from './Slider';
import { Caption, Text } from './Text';

interface Props {
  label: string;
  help: string;
  limits: Limits;
  value: number;
  format(value: number): string;
  /** The value under the finger, and null once it lifts. */
  onPreview?(value: number | null): void;
  onChange(value: number): void;
}

/** A slider with − and + for exact steps. It reports a value once the finger lifts. */
export function Stepper({ label, help, limits, value, format, onPreview, onChange }: Props) {
  const [sliding, setSliding] = useState<number | null>(null);
  const name = label.toLowerCase();

  function preview(next: number | null) {
    setSliding(next);
    onPreview?.(next);
  }

  function settle(next: number) {
    preview(null);
    if (next !== value) {
      onChange(next);
    }
  }

  return (
    <View style={styles.block}>
      <Row spread>
        <Text weight="medium">{label}</Text>
        <Text size="lead" weight="semibold" color="accent">
          {format(sliding ?? value)}
        </Text>
      </Row>
      <Caption>{help}</Caption>
      <Row>
        <IconButton
          label={`Lower ${name}`}
          icon="minus"
          repeats
          disabled={value <= limits.min}
          onPress={() => settle(value - limits.step)}
        />
        <Slider
          label={label}
          limits={limits}
          value={value}
          valueText={format(value)}
          onSlide={preview}
          onRelease={settle}
        />
        <IconButton
          label={`Raise ${name}`}
          icon="plus"
          repeats
          disabled={value >= limits.max}
          onPress={() => settle(value + limits.step)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACE.xs } });
