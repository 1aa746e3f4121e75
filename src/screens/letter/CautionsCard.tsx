import { Caption, Card, Fill, Text, Tile } from '../../components/ui';
import type { FreshLetter } from '../../services/case/letterWriting';
import { Cautions } from '../case/Cautions';

export const CautionsCard = ({ letter: { legalBasis, cautions } }: { letter: FreshLetter }) => (
  <Card title="Before you send it">
    {!!legalBasis.title && (
      <Tile stripe="accent">
        <Fill>
          <Caption>Legal basis</Caption>
          <Text weight="semibold">{legalBasis.title}</Text>
        </Fill>
      </Tile>
    )}
    <Cautions cautions={cautions} />
    <Caption>This is not legal advice.</Caption>
  </Card>
);
