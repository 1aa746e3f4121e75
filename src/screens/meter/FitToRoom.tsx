import { useState } from 'react';
import { Button, Caption, NoticeCard, Progress } from '../../components/ui';
import { GAVE_NO_SOUND } from '../../domain/metering/reference';
import { FIT_MARGIN_DB, FIT_MS, fitThreshold } from '../../domain/metering/roomFit';
import { formatLevel, formatThreshold } from '../../domain/text/format';
import { useSettings, useStore } from '../../hooks';
import { useListening } from './useListening';

export function FitToRoom({ onAccept }: { onAccept(thresholdDb: number): void }) {
  const { weighting } = useSettings();
  const isListening = useStore('live', live => live.read !== null);
  const { progress, start, cancel } = useListening(FIT_MS);
  // Null after a try that heard nothing.
  const [fit, setFit] = useState<ReturnType<typeof fitThreshold>>();
  const listen = () => start(reads => setFit(reads && fitThreshold(reads)));

  if (progress) {
    return (
      <>
        <Progress
          label={`Listening to the room. Keep still: ${progress.secondsLeft} s left`}
          fraction={progress.fraction}
        />
        <Button label="Cancel" kind="outlined" small onPress={cancel} />
      </>
    );
  }

  if (fit) {
    const suggestion = formatThreshold({ ...fit, weighting });
    return (
      <>
        <NoticeCard
          edge="accent"
          title={`${suggestion} suits this room`}
          body={`Its background is ${formatLevel(fit.quietDb, weighting)}. If the noise was going on just now, listen again when it stops.`}
          actions={[{ label: 'Listen again', onPress: listen }]}
        />
        <Button label={`Use ${suggestion}`} small onPress={() => onAccept(fit.thresholdDb)} />
      </>
    );
  }

  return (
    <>
      <Button
        label="Fit to this room"
        icon="wand-magic-sparkles"
        kind="outlined"
        small
        whyDisabled={!isListening && 'This needs the microphone.'}
        onPress={listen}
      />
      {isListening && (
        <Caption centered color={fit === null ? 'over' : 'muted'}>
          {fit === null
            ? GAVE_NO_SOUND
            : `Listens for ${FIT_MS / 1000} seconds, and suggests ${FIT_MARGIN_DB} dB above the background.`}
        </Caption>
      )}
    </>
  );
}
