import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Row } from './Row';
import { Caption, Text } from './Text';

/** Labels with their values. A fact without a value is left out. */
export const Facts = ({ facts }: { facts: Record<string, string | false> }) => (
  <View style={styles.list}>
    {Object.entries(facts).map(
      ([label, value]) =>
        value && (
          <Row key={label} accessible style={styles.fact}>
            <Caption>{label}</Caption>
            <Text weight="medium" style={styles.value}>
              {value}
            </Text>
          </Row>
        ),
    )}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  fact: { alignItems: 'baseline' },
  value: { flex: 1, textAlign: 'right' },
});
