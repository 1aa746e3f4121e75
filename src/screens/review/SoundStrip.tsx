import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption, Divider, Row } from '../../components/ui';
import { timeInSession } from '../../domain/sessions/timeline';
import { usePalette } from '../../theme';
import type { Session } from '../../types';
import { clockFormatFor } from '../sessions/useSessionGraph';

const HEIGHT = 40;
/** The faintest bar still stands this far above the foot. */
const FOOT_DB = 8;

/** When in a session some sounds were heard. The words beside it say the same to a screen reader. */
export function SoundStrip({ strip, session }: { strip: number[]; session: Session }) {
  const formatTime = clockFormatFor(session.durationMs);
  const footDb = Math.min(...strip.filter(Boolean)) - FOOT_DB;
  const scale = HEIGHT / (Math.max(...strip) - footDb);
  const bars = strip.map((db, part) =>
    db > 0 ? `M${part + 0.15} ${HEIGHT}v${-(db - footDb) * scale}h0.7V${HEIGHT}z` : '',
  );

  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${strip.length} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={bars.join('')} fill={usePalette().over} />
      </Svg>
      <Divider />
      <Row spread>
        {[0, 0.5, 1].map(fraction => (
          <Caption key={fraction}>
            {formatTime(timeInSession(session, Math.floor(fraction * session.durationMs)))}
          </Caption>
        ))}
      </Row>
    </View>
  );
}
