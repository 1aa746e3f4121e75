import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { isSecondHalfOfDoubleTap, shieldPlaceOf } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Takes quick taps one after another, as a stepper does. */
  repeats?: boolean;
}

export const Touchable = ({ style, repeats, onPress, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    onPress={press => {
      if (isSecondHalfOfDoubleTap(press)) {
        return;
      }
      if (!repeats) {
        shieldPlaceOf(press);
      }
      onPress?.(press);
    }}
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
