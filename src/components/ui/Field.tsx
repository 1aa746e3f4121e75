import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACE, themedStyles } from '../../theme';
import { Row } from './Row';
import { Caption } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
}

/** A control with its label above, and its hint or error below. */
export const Field = ({ label, hint, error, counter, children }: PropsWithChildren<FieldProps>) => (
  <View style={styles.field}>
    <Row spread style={styles.inset}>
      <Caption weight="medium" color={error ? 'over' : 'muted'}>
        {label}
      </Caption>
      {counter && <Caption>{counter}</Caption>}
    </Row>
    {children}
    {(error ?? hint) && (
      <Caption
        role={error ? 'alert' : undefined}
        color={error ? 'over' : 'muted'}
        style={styles.inset}
      >
        {error ?? hint}
      </Caption>
    )}
  </View>
);

export const useControlStyles = themedStyles(palette => ({
  pill: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: CONTROL_HEIGHT / 2,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
  invalid: { borderColor: palette.over, borderWidth: 2 },
}));

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  inset: { paddingHorizontal: SPACE.xs },
});
