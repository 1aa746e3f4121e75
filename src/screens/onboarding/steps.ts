import type { IconName, PointProps } from '../../components/ui';
import type { PermissionKind } from '../../types';
import { DISCLAIMER, PRIVACY, SPEECH_WARNING } from '../settings/texts';

interface Step {
  /** The first step shows the logo instead. */
  icon?: IconName;
  title: string;
  lead: string;
  points?: PointProps[];
  button: string;
  asksFor?: PermissionKind;
  optional?: boolean;
}

export const STEPS: Step[] = [
  {
    title: 'Earwitness',
    lead: 'Turn sleepless nights into evidence that you can send.',
    points: [
      {
        icon: 'gauge-high',
        title: 'Meter all night',
        text: 'Start it, lock the phone and go to bed.',
      },
      {
        icon: 'list-ul',
        title: 'Log every incident',
        text: 'Each one keeps its time, level and audio.',
      },
      {
        icon: 'file-lines',
        title: 'Send the paperwork',
        text: 'A report, letter or CSV for your landlord, council or lawyer.',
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
    title: 'Microphone',
    lead: 'Earwitness listens to measure the noise. It records only while you are monitoring.',
    button: 'Allow microphone',
    asksFor: 'microphone',
  },
  {
    icon: 'bell',
    title: 'Notifications',
    lead: 'Get a silent alert when noise reaches your threshold, and stop a session without opening the app.',
    button: 'Allow notifications',
    asksFor: 'notifications',
    optional: true,
  },
  {
    icon: 'location-dot',
    title: 'Location',
    lead: 'Optional. Coordinates on each incident help to show that it was recorded at your home.',
    button: 'Allow location',
    asksFor: 'location',
    optional: true,
  },
];
