import { StyleSheet, View } from 'react-native';
import { Caption, Fill, Icon, Row } from '../../components/ui';
import type { Caution } from '../../types';

/** Each in English, and in the letter's language where that is another. */
export const Cautions = ({ cautions }: { cautions: Caution[] }) =>
  cautions.map(({ english, translated }) => (
    <Row key={english} style={styles.caution}>
      <View style={styles.mark}>
        <Icon name="triangle-exclamation" size={12} color="near" />
      </View>
      <Fill>
        <Caption color="text">{english}</Caption>
        {translated && <Caption>{translated}</Caption>}
      </Fill>
    </Row>
  ));

const styles = StyleSheet.create({
  caution: { alignItems: 'flex-start' },
  mark: { paddingTop: 3 },
});
