import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, SPACE, themedStyles, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  kind?: 'primary' | 'destructive' | 'outlined';
  disabled?: boolean;
  busy?: boolean;
  onPress(): void;
}

export function Button({ label, icon, kind = 'primary', disabled, busy, onPress }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const color = kind === 'outlined' ? 'text' : 'onFill';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={15} color={color} />
      )}
      <Text size="lead" weight="semibold" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.sm,
    borderRadius: CONTROL_HEIGHT / 2,
  },
  primary: { backgroundColor: palette.primary },
  destructive: { backgroundColor: palette.destructive },
  outlined: { borderWidth: 1, borderColor: palette.controlOutline },
}));
