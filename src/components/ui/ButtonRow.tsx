import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';

/** Buttons side by side, which stack when large text leaves no room. */
export const ButtonRow = ({ children }: PropsWithChildren) => (
  <View style={styles.row}>
    {Children.map(children, button => (
      <View style={styles.cell}>{button}</View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
