import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import type { DateWheelProps } from '../types';

/** Show one at a time: each removes the listeners of the others. */
export function DateWheel({ mode, label, value, maximum, colorScheme, onChange }: DateWheelProps) {
  return (
    <DatePicker
      mode={mode}
      accessibilityLabel={label}
      date={value}
      maximumDate={maximum}
      theme={colorScheme}
      onDateChange={onChange}
      style={styles.wheel}
    />
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', maxWidth: '100%' },
});
