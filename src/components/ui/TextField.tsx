import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../theme';
import { Field, type FieldProps, useControlStyles } from './Field';
import { BareInput, type BareInputProps, GrowingInput } from './Input';

export type TextFieldProps = FieldProps & Omit<BareInputProps, 'style'>;

export function TextField({ label, hint, error, counter, ...input }: TextFieldProps) {
  const control = useControlStyles();
  const Control = input.multiline ? GrowingInput : BareInput;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <Control
        aria-label={label}
        aria-invalid={!!error}
        {...input}
        style={[control.pill, input.multiline && styles.area, !!error && control.invalid]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  area: { minHeight: 72, paddingVertical: SPACE.md, borderRadius: RADIUS.card },
});
