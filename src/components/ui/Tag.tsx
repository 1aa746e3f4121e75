import { StyleSheet } from 'react-native';
import { type ColorRole, RADIUS, SPACE, tint, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export interface TagProps {
  label: string;
  icon: IconName;
  color: ColorRole;
  large?: boolean;
}

export function Tag({ label, icon, color, large }: TagProps) {
  const backgroundColor = tint(usePalette()[color]);
  return (
    <Row style={[styles.badge, large && styles.large, { backgroundColor }]}>
      <Icon name={icon} size={large ? 12 : 10} color={color} />
      <Text size="caption" weight="medium" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    columnGap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
  large: { columnGap: 6, paddingHorizontal: SPACE.md, paddingVertical: 6 },
});
