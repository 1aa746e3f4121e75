import { View } from 'react-native';
import { themedStyles } from '../../theme';
import { Icon } from '../ui';

export const Logo = ({ size }: { size: number }) => (
  <View style={[useStyles().logo, { width: size, height: size, borderRadius: size * 0.3 }]}>
    <Icon name="ear-listen" size={size / 2} color="onFill" />
  </View>
);

const useStyles = themedStyles(palette => ({
  logo: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.primary },
}));
