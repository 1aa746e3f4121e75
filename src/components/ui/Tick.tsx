import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../theme';
import { Icon } from './Icon';

/** The mark on a row that can be selected. The row itself is the control. */
export function Tick({ checked }: { checked: boolean | 'mixed' }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name={checked === 'mixed' ? 'minus' : 'check'} size={12} color="onFill" />}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  ring: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
    borderColor: palette.controlOutline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { backgroundColor: palette.primary, borderColor: palette.primary },
}));
