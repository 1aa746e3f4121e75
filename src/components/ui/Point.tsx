import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Fill, Row } from './Row';
import { Caption, Text } from './Text';

export interface PointProps {
  icon: IconName;
  title: string;
  text: string;
}

/** One thing explained: an icon, a title and a line or two. */
export const Point = ({ icon, title, text }: PointProps) => (
  <Row style={styles.point}>
    <IconDisc name={icon} />
    <Fill>
      <Text weight="medium">{title}</Text>
      <Caption>{text}</Caption>
    </Fill>
  </Row>
);

export const Points = ({ points }: { points: PointProps[] }) =>
  points.map(point => <Point key={point.title} {...point} />);

const styles = StyleSheet.create({ point: { alignItems: 'flex-start', columnGap: SPACE.md } });
