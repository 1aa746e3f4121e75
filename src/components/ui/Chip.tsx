import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** A fuller name, for screen readers. */
  spokenLabel?: string;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  chosen?: boolean;
  /** Marks a suggestion. */
  dashed?: boolean;
  onPress(): void;
}

export function Chip({
  label,
  spokenLabel = label,
  icon,
  role = 'button',
  chosen = false,
  dashed,
  onPress,
}: Props) {
  const styles = useStyles();
  const color = chosen ? 'onFill' : dashed ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row style={[styles.chip, dashed && styles.dashed, chosen && styles.chosen]}>
        {icon && <Icon name={icon} size={12} color={color} />}
        <Text size="caption" weight="medium" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    justifyContent: 'center',
    columnGap: 5,
    minHeight: 38,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.controlOutline,
  },
  dashed: { borderStyle: 'dashed', borderColor: palette.accent },
  chosen: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
