import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme';
import { Text } from './Text';

interface Props {
  text: string;
  fontSize: number;
  color?: ColorRole;
}

/** Poppins' digits differ in width, so a changing number would jitter without a cell for each. */
export const SteadyDigits = ({ text, fontSize, color }: Props) => (
  <View style={styles.cells}>
    {[...text].map((character, index) => (
      <Text
        key={index}
        allowFontScaling={false}
        weight="semibold"
        color={color}
        centered
        style={{
          fontSize,
          lineHeight: fontSize * 1.3,
          width: fontSize * (/[.:]/.test(character) ? 0.3 : 0.68),
        }}
      >
        {character}
      </Text>
    ))}
  </View>
);

const styles = StyleSheet.create({ cells: { flexDirection: 'row' } });
