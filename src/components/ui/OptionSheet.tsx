import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Icon } from './Icon';
import { LongList, type Rows } from './LongList';
import type { Option } from './option';
import { Fill } from './Row';
import { Sheet } from './Sheet';
import { Caption, Text } from './Text';
import { Tile } from './Tile';

interface Props<Value> {
  title: string;
  options: Rows<Option<Value> & { detail?: string }>;
  value?: Value;
  onChoose(value: Value): void;
  onClose(): void;
}

/** A list of options. One tap chooses, and closes it. */
export function OptionSheet<Value>({ title, options, value, onChoose, onClose }: Props<Value>) {
  function choose(next: Value) {
    onClose();
    onChoose(next);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <LongList
        rows={options}
        contentContainerStyle={styles.list}
        renderRow={item => (
          <Tile role="radio" aria-checked={item.value === value} onPress={() => choose(item.value)}>
            {item.icon && (
              <View style={styles.icon}>
                <Icon name={item.icon} color="accent" />
              </View>
            )}
            <Fill>
              <Text weight="medium">{item.label}</Text>
            </Fill>
            {item.detail && <Caption>{item.detail}</Caption>}
            {item.value === value && <Icon name="check" color="accent" />}
          </Tile>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm, padding: SPACE.md },
  icon: { width: SPACE.xl, alignItems: 'center' },
});
