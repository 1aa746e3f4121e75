import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';

export const Icon = ({ name }: { name: FontAwesome6SolidIconName }) => (
  <span className="icon" aria-hidden>
    <FontAwesome6 name={name} iconStyle="solid" size={15} color="currentColor" />
  </span>
);
