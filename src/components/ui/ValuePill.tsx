import { useControlStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { Fill, Row } from './Row';
import { Text } from './Text';

/** The face of a control that opens a picker. */
export const ValuePill = ({ text, icon }: { text: string; icon?: IconName }) => (
  <Row aria-hidden style={useControlStyles().pill}>
    {icon && <Icon name={icon} size={14} color="accent" />}
    <Fill>
      <Text weight="medium">{text}</Text>
    </Fill>
    <Icon name="chevron-down" size={12} />
  </Row>
);
