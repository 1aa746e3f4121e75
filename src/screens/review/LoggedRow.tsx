import { memo, useMemo } from 'react';
import { describeDisturbance, describeTimes } from '../../components/incidents';
import { Caption, Chip, Fill, Row, Text, Tile } from '../../components/ui';
import { clipPartsOf } from '../../domain/audio/clips';
import { isMeasured } from '../../domain/diary/incidents';
import { idsOf } from '../../domain/lists/ids';
import { formatPeak, unbroken } from '../../domain/text/format';
import type { Disturbance } from '../../types';
import { useSetAside } from '../incidents/useSetAside';
import { PlayButton } from '../playback/PlayButton';
import { usePlayer } from '../playback/usePlayer';
import { describeGain } from '../playback/wording';

/** A disturbance that the review logged. It stays listed when set aside, so a slip costs nothing. */
export const LoggedRow = memo(({ disturbance }: { disturbance: Disturbance }) => {
  const { incidents, loudest } = disturbance;
  const [{ setAside }] = incidents;
  const parts = useMemo(() => clipPartsOf(incidents.filter(isMeasured)), [incidents]);
  const what = useMemo(() => describeDisturbance(disturbance), [disturbance]);
  const { playing, loudness } = usePlayer(parts);
  const { label, onPress } = useSetAside(idsOf(incidents), setAside);
  const times = describeTimes(disturbance);
  const peak = loudest && formatPeak(loudest.peakDb, loudest.weighting, loudest.clipped);
  const atRest = setAside ? 'Set aside' : `Peak ${peak}`;
  const state = playing && loudness ? `Playing, ${describeGain(loudness)}` : atRest;

  return (
    <Tile>
      <PlayButton parts={parts} name={`${times}, ${what}`} />
      <Fill>
        <Row>
          <Fill>
            <Text weight="semibold" color={setAside ? 'muted' : 'text'}>
              {times}
            </Text>
          </Fill>
          <Chip label={label} spokenLabel={`${label} ${times}, ${what}`} onPress={onPress} />
        </Row>
        <Caption>
          {what} · {unbroken(state)}
        </Caption>
      </Fill>
    </Tile>
  );
});
