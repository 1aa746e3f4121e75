import { View } from 'react-native';
import { RADIUS, themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';

export function IconDisc({ name, size = 40 }: { name: IconName; size?: number }) {
  return (
    <View style={[useStyles().disc, { width: size, height: size }]}>
      <Icon name={name} size={size * 0.4} color="accent" />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.capsule,
  },
}));
