import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../../theme';

interface Props extends ViewProps {
  wrap?: boolean;
  spread?: boolean;
}

export const Row = ({ wrap, spread, style, ...props }: Props) => (
  <View {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
);

/** Takes the room that its neighbours leave. */
export const Fill = ({ style, ...props }: ViewProps) => (
  <View {...props} style={[styles.fill, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  fill: { flex: 1 },
});
