import { Caption, Icon, Row } from '../../components/ui';
import type { Loudness } from '../../domain/audio/gain';

export const HeadphonesHint = ({ loudness }: { loudness?: Loudness | null }) =>
  loudness?.lowPitched && (
    <Row>
      <Icon name="headphones" size={14} color="muted" />
      <Caption>This is a deep sound. Headphones help.</Caption>
    </Row>
  );
