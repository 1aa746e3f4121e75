import { type Action, Caption, Fill, Icon, LinkButton, Row } from '../../components/ui';

/** A line on what a document lacks, with the way to add it. It blocks nothing. */
export const Hint = ({ text, ...link }: Action & { text: string }) => (
  <Row>
    <Icon name="circle-info" size={14} color="near" />
    <Fill>
      <Caption color="text">{text}</Caption>
    </Fill>
    <LinkButton {...link} />
  </Row>
);
