import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, SPACE, themedStyles, TOUCH_SIZE, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  kind?: 'primary' | 'destructive' | 'outlined';
  /** For a button inside a card. */
  small?: boolean;
  disabled?: boolean;
  /** Disables it, and is shown beneath it. */
  whyDisabled?: string | false | null;
  busy?: boolean;
  onPress(): void;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  small,
  disabled,
  whyDisabled,
  busy,
  onPress,
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const color = kind === 'outlined' ? 'text' : 'onFill';
  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={busy}
        accessibilityHint={whyDisabled || undefined}
        disabled={disabled || busy || !!whyDisabled}
        onPress={() => onPress()}
        style={[styles.button, styles[kind], small && styles.small]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={palette[color]} />
        ) : (
          icon && <Icon name={icon} size={small ? 13 : 15} color={color} />
        )}
        <Text size={small ? 'body' : 'lead'} weight="semibold" color={color} centered>
          {label}
        </Text>
      </Touchable>
      {!!whyDisabled && <Caption centered>{whyDisabled}</Caption>}
    </>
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
  small: { minHeight: TOUCH_SIZE, paddingHorizontal: SPACE.lg },
  primary: { backgroundColor: palette.primary },
  destructive: { backgroundColor: palette.destructive },
  outlined: { borderWidth: 1, borderColor: palette.controlOutline },
}));
