import type { Session, SessionRules } from '../../types';
import { NO_FIGURES } from '../metering/levelStats';
import { FOLDERS } from '../storage/folders';

export const newSession = (
  start: Pick<Session, 'id' | 'startedAt' | 'micCorrectionDb'>,
  rules: SessionRules,
): Session => ({
  ...start,
  endedAt: null,
  durationMs: 0,
  audioUri: `${FOLDERS.audio}/${start.id}.wav`,
  audioBytes: 0,
  clipsOnly: false,
  state: 'recording',
  endReason: null,
  thresholdDb: rules.thresholdDb,
  minDurationSec: rules.minDurationSec,
  calibrationOffsetDb: rules.calibrationOffsetDb,
  offsetSource: rules.offsetSource,
  weighting: rules.weighting,
  repeatedBursts: rules.repeatedBursts,
  silences: [],
  clockMarks: [],
  ...NO_FIGURES,
});
