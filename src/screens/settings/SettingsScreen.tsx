import { Content } from '../../components/layout';
import { Caption, Card, LinkTile, Points } from '../../components/ui';
import { followsBuildingHours } from '../../domain/hours/buildingHours';
import { COUNTRIES } from '../../domain/profile/countries';
import { formatOffset, formatQuietHours } from '../../domain/text/format';
import { useProfile, useRuntime, useSettings } from '../../hooks';
import { BackupCard } from '../backup/BackupCard';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import { useAppNavigation } from '../routes';
import { StorageCard } from '../storage/StorageCard';
import { SettingsForm } from './SettingsForm';
import { DISCLAIMER, SPEECH_WARNING } from './texts';

export function SettingsScreen() {
  const { device } = useRuntime();
  const { navigate } = useAppNavigation();
  const profile = useProfile();
  const { fullName, country } = profile;
  const { quietHours, offsetSource, calibrationOffsetDb } = useSettings();

  return (
    <TabPage title="Settings">
      <Content>
        <Notices />
        <Card title="You and your home">
          <LinkTile
            icon="user"
            title="Profile"
            text={
              fullName
                ? `${fullName} · ${COUNTRIES[country].name}`
                : 'Fills in your letters and reports'
            }
            onPress={() => navigate('Profile')}
          />
          <LinkTile
            icon="moon"
            title="Quiet hours"
            text={
              followsBuildingHours(quietHours, profile)
                ? 'Outside the building hours'
                : formatQuietHours(quietHours)
            }
            onPress={() => navigate('QuietHours')}
          />
        </Card>
        <SettingsForm />
        <Card title="This phone">
          <LinkTile
            icon="sliders"
            title="Calibration"
            text={
              offsetSource !== 'none'
                ? `Offset ${formatOffset(calibrationOffsetDb)}`
                : 'Match it to a trusted meter'
            }
            onPress={() => navigate('Calibration')}
          />
          <LinkTile
            icon="bed"
            title="Setting up for the night"
            text="So that nothing cuts a session short"
            onPress={() => navigate('NightTips')}
          />
        </Card>
        <BackupCard />
        <StorageCard />
        <Card title="About">
          <Points points={[DISCLAIMER, SPEECH_WARNING]} />
          <LinkTile
            icon="lock"
            title="Privacy policy"
            text="Nothing is collected or uploaded"
            onPress={() => navigate('Privacy')}
          />
        </Card>
        <Caption centered>Earwitness {device.info.appVersion}</Caption>
      </Content>
    </TabPage>
  );
}
