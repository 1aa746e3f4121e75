import { View } from 'react-native';
import { type ColorRole, RADIUS, themedStyles, TOUCH_SIZE } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  color?: ColorRole;
  disabled?: boolean;
  repeats?: boolean;
  onPress(): void;
}

export function IconButton({ label, icon, color, onPress, ...touchable }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchable} onPress={() => onPress()} style={styles.target}>
      <View style={styles.circle}>
        <Icon name={icon} size={15} color={color} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  target: { width: TOUCH_SIZE, height: TOUCH_SIZE, padding: 3 },
  circle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
