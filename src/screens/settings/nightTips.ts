import { Platform } from 'react-native';
import type { PointProps } from '../../components/ui';

export const NIGHT_TIPS: PointProps[] = [
  {
    icon: 'plug',
    title: 'Plug the phone in',
    text: 'You can lock the screen. Leave the microphone uncovered, in the same place each night.',
  },
  Platform.OS === 'ios'
    ? {
        icon: 'clock',
        title: 'Set no alarm for the night',
        text: 'A Clock alarm can end monitoring, and so does swiping Earwitness away. What came before is kept.',
      }
    : {
        icon: 'battery-full',
        title: 'Turn battery saver off',
        text: 'In the phone’s settings, also set Earwitness’s battery use to Unrestricted.',
      },
  {
    icon: 'bell-slash',
    title: 'Turn Do Not Disturb on',
    text: 'A call pauses monitoring, and the phone’s own sounds would be logged as noise.',
  },
];
