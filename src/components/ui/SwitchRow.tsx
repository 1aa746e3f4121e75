import { StyleSheet, Switch } from 'react-native';
import { SPACE, TOUCH_SIZE, usePalette } from '../../theme';
import { Fill } from './Row';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  help?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, help, value, onChange }: Props) {
  const palette = usePalette();
  return (
    // The whole row takes the tap; screen readers and keyboards reach the switch itself.
    <Touchable
      role={undefined}
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill>
        <Text weight="medium">{label}</Text>
        {help && <Caption>{help}</Caption>}
      </Fill>
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        thumbColor={palette.onFill}
        trackColor={{ false: palette.controlOutline, true: palette.primary }}
        ios_backgroundColor={palette.controlOutline}
        style={styles.control}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, minHeight: TOUCH_SIZE },
  control: { alignSelf: 'center' },
});
