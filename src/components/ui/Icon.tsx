import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { type ColorRole, usePalette } from '../../theme';

export type IconName = FontAwesome6SolidIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

export function Icon({ name, size = 16, color = 'text' }: Props) {
  return (
    <FontAwesome6
      aria-hidden
      iconStyle="solid"
      name={name}
      size={size}
      color={usePalette()[color]}
    />
  );
}

/** Ends a row that leads to another screen. */
export const Chevron = () => <Icon name="chevron-right" size={12} color="muted" />;
