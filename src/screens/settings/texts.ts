import type { Option, PointProps } from '../../components/ui';
import type { Weighting } from '../../types';

export const DISCLAIMER: PointProps = {
  icon: 'scale-balanced',
  title: 'Readings are for reference only',
  text: 'A phone is not a certified sound level meter. Its readings are not certified acoustic data, and the letters are not legal advice.',
};

export const SPEECH_WARNING: PointProps = {
  icon: 'comments',
  title: 'Mind other people’s speech',
  text: 'Recording or sharing other people’s conversations can be an offence.',
};

export const PRIVACY: PointProps = {
  icon: 'lock',
  title: 'Your records live only on this phone',
  text: 'Nothing is uploaded, so a lost phone takes them with it. Back up from Settings now and then.',
};

export const WEIGHTING_OPTIONS: Option<Weighting>[] = [
  { value: 'flat', label: 'Flat dB' },
  { value: 'A', label: 'dB(A)' },
];
