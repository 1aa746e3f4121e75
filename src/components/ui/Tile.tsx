import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  type ColorRole,
  CONTROL_HEIGHT,
  RADIUS,
  SPACE,
  themedStyles,
  usePalette,
} from '../../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'onPress'> {
  stripe?: ColorRole;
  children: ReactNode;
}

export function Tile({ stripe, children, ...touch }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const Surface = touch.onPress ? Touchable : View;
  return (
    <Surface {...touch} style={styles.tile}>
      {stripe && <View style={[styles.stripe, { backgroundColor: palette[stripe] }]} />}
      {children}
    </Surface>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS.row,
    backgroundColor: palette.tile,
  },
  stripe: { width: 3, height: 26, borderRadius: 2 },
}));
