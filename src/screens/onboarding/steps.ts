import type { IconName, PointProps } from '../../components/ui';
import { DISCLAIMER, PRIVACY, SPEECH_WARNING } from '../settings/texts';

interface Step {
  /** The first step shows the logo instead. */
  icon?: IconName;
  title: string;
  lead: string;
  points: PointProps[];
  button: string;
}

export const STEPS: Step[] = [
  {
    title: 'Earwitness',
    lead: 'Turn sleepless nights into evidence that you can send.',
    points: [
      {
        icon: 'gauge-high',
        title: 'Start at night',
        text: 'Lock the phone and go to bed. It listens for you.',
      },
      {
        icon: 'list-ul',
        title: 'Review in the morning',
        text: 'Hear what stood out, and say what it was.',
      },
      {
        icon: 'file-lines',
        title: 'Send the paperwork',
        text: 'A diary, letters and recordings for your landlord or council.',
      },
    ],
    button: 'Get started',
  },
  {
    icon: 'circle-info',
    title: 'Before you begin',
    lead: 'Three things to know about your evidence.',
    points: [DISCLAIMER, SPEECH_WARNING, PRIVACY],
    button: 'I understand and accept',
  },
  {
    icon: 'microphone',
    title: 'Permissions',
    lead: 'Your phone will now ask about three things.',
    points: [
      {
        icon: 'microphone',
        title: 'Microphone',
        text: 'To measure the noise. It records only while you are monitoring.',
      },
      {
        icon: 'bell',
        title: 'Notifications',
        text: 'For a silent alert, and to stop without opening the app.',
      },
      {
        icon: 'location-dot',
        title: 'Location, if you like',
        text: 'It helps to show that the noise was recorded at your home.',
      },
    ],
    // App Review allows no other word before a system prompt, and no way round it.
    button: 'Continue',
  },
];
