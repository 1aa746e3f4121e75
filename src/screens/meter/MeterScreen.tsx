import { useFocusEffect } from '@react-navigation/native';
import { Content } from '../../components/layout';
import { Card, NoticeCard } from '../../components/ui';
import { useIsMonitoring, useRuntime, useSettings, useStore } from '../../hooks';
import { OverdueReply } from '../case/OverdueReply';
import { useSaveSettings } from '../forms/useSave';
import { MicrophoneProblem } from '../notices/MicrophoneProblem';
import { Notices } from '../notices/Notices';
import { TabPage } from '../pages/TabPage';
import { LastNightCard } from '../review/LastNightCard';
import { useAppNavigation } from '../routes';
import { NIGHT_TIPS } from '../settings/nightTips';
import { LiveFigures } from './LiveFigures';
import { LiveGraph } from './LiveGraph';
import { MeterControls } from './MeterControls';
import { MeterPanel } from './MeterPanel';

export function MeterScreen() {
  const navigation = useAppNavigation();
  const saveSettings = useSaveSettings();
  const { nightTipsSeen } = useSettings();
  const isMonitoring = useIsMonitoring();
  const isPaused = useStore('monitoring', state => state.pause !== null);
  const canMeasure = useStore('shell', shell => shell.granted.microphone) && !isPaused;
  useFocusEffect(useRuntime().liveMeter.watch);

  return (
    <TabPage title="Earwitness">
      <Content>
        <MicrophoneProblem />
        <Notices />
        <MeterPanel />
        {canMeasure && <LiveFigures />}
        {!isMonitoring && <LastNightCard />}
        <OverdueReply />
        {isMonitoring && canMeasure && !nightTipsSeen && (
          <NoticeCard
            edge="accent"
            title="Leaving it on overnight?"
            body={NIGHT_TIPS.map(({ title }) => `${title}.`).join(' ')}
            actions={[
              { label: 'Got it', onPress: () => saveSettings({ nightTipsSeen: true }) },
              { label: 'Tell me more', onPress: () => navigation.navigate('NightTips') },
            ]}
          />
        )}
        {canMeasure && (
          <Card title="Last 60 seconds">
            <LiveGraph />
          </Card>
        )}
      </Content>
      <MeterControls />
    </TabPage>
  );
}
