import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    {...props}
    style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
