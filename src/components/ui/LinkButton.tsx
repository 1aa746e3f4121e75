import { StyleSheet } from 'react-native';
import { TOUCH_SIZE } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export const LinkButton = ({ label, disabled, onPress }: Action) => (
  <Touchable disabled={disabled} onPress={() => onPress()} style={styles.link}>
    <Text weight="medium" color="accent">
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
