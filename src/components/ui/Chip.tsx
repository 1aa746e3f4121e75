import { RADIUS, themedStyles, TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  chosen: boolean;
  onPress(): void;
}

export function Chip({ label, icon, chosen, onPress }: Props) {
  const styles = useStyles();
  const color = chosen ? 'onFill' : 'text';
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <Row style={[styles.chip, chosen && styles.chosen]}>
        <Icon name={icon} size={12} color={color} />
        <Text size="caption" weight="medium" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: { minHeight: TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    columnGap: 5,
    minHeight: 38,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
