import type { Loudness } from '../../domain/audio/gain';

export const NOT_WHILE_MONITORING =
  'Audio does not play while monitoring, because the microphone would log it.';

export const describeGain = ({ gainDb }: Loudness) =>
  gainDb > 0 ? `made ${gainDb}\u00a0dB louder` : 'as it was recorded';
