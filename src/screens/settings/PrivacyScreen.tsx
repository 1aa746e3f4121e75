import { Content } from '../../components/layout';
import { Card, type PointProps, Points } from '../../components/ui';
import { StackPage } from '../pages/StackPage';

/** docs/privacy.md publishes the same words. */
export const PRIVACY_POLICY: PointProps[] = [
  {
    icon: 'user-slash',
    title: 'Nothing is collected',
    text: 'Earwitness has no account, server, advertising or analytics. Its makers receive nothing from it.',
  },
  {
    icon: 'microphone',
    title: 'Audio',
    text: 'The microphone measures the level while the Meter or Calibration is open. It records only while you are monitoring, also with the screen locked. A recording holds whatever can be heard, speech included.',
  },
  {
    icon: 'location-dot',
    title: 'Location',
    text: 'With location tagging on, the phone’s coordinates are saved when an incident opens. Your phone’s own location service finds them. They appear in reports and CSV files.',
  },
  {
    icon: 'mobile-screen',
    title: 'What is kept on this phone',
    text: 'Levels, audio, incidents, your notes, profile, contacts, letters and exports, and a small print of the sounds that you have answered. They are left out of cloud backups and of transfers to a new phone.',
  },
  {
    icon: 'share-nodes',
    title: 'What leaves it',
    text: 'Only the files that you share or save, to the app or place that you choose. A backup is not encrypted.',
  },
  {
    icon: 'trash-can',
    title: 'Deleting',
    text: 'Records stay until you delete them. Delete all data, or uninstalling, erases them from this phone. Copies that you have shared or saved elsewhere remain.',
  },
];

export const PrivacyScreen = () => (
  <StackPage title="Privacy policy">
    <Content>
      <Card title="Your data">
        <Points points={PRIVACY_POLICY} />
      </Card>
    </Content>
  </StackPage>
);
