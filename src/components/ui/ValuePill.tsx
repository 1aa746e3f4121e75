import { StyleSheet } from 'react-native';
import { useControlStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/** The face of a control that opens a picker. */
export function ValuePill({
  text,
  icon,
  invalid,
}: {
  text: string;
  icon?: IconName;
  invalid?: boolean;
}) {
  const control = useControlStyles();
  return (
    <Row aria-hidden style={[control.pill, styles.snug, invalid && control.invalid]}>
      {icon && <Icon name={icon} size={14} color="accent" />}
      <Text weight="medium" style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-down" size={12} />
    </Row>
  );
}

const styles = StyleSheet.create({
  snug: { columnGap: 6, paddingHorizontal: 13 },
  text: { flexGrow: 1 },
});
