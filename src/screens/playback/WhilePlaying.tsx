import { Caption } from '../../components/ui';
import type { AudioPart } from '../../domain/audio/parts';
import { formatTimer } from '../../domain/text/format';
import { HeadphonesHint } from './HeadphonesHint';
import { usePlayer } from './usePlayer';
import { describeGain } from './wording';

/** What a row with only a play button says while its audio plays. */
export function WhilePlaying({ parts }: { parts: AudioPart[] }) {
  const { playing, positionMs, loudness } = usePlayer(parts);
  return (
    playing &&
    loudness && (
      <>
        <Caption color="accent">
          {formatTimer(positionMs)} · {describeGain(loudness)}
        </Caption>
        <HeadphonesHint loudness={loudness} />
      </>
    )
  );
}
