import { useState } from 'react';
import { useStore } from 'zustand';
import { Content, Footer, Page, TabHeader } from '../../components/layout';
import { attempt, Button, Caption, Card, LinkTile, NoticeCard } from '../../components/ui';
import { isDamage } from '../../database/errors';
import { useLauncher } from '../../hooks';
import type { Runtime } from '../../runtime';
import { createMonitoringStore, isMonitoring } from '../../store/monitoring';
import { RestoreSheet } from '../backup/RestoreSheet';
import { useConfirm } from '../forms/useConfirm';
import { RescuedFilesSheet } from './RescuedFilesSheet';

const DAMAGED = {
  title: 'Your records are damaged',
  body: 'Part of the database cannot be read. Your audio and exports are separate files, and nothing has been deleted. Uninstalling would erase them.',
};

const UNOPENED = {
  title: 'Your records could not be opened',
  body: 'Nothing has been deleted. Check that the phone has free space, then try again. Uninstalling would erase your records.',
};

const NO_MONITORING = createMonitoringStore();

/** Takes the place of the whole app when the database cannot be opened or read. */
export function RescueScreen({ failure, runtime }: { failure: Error; runtime: Runtime | null }) {
  const { restore, tryAgain } = useLauncher();
  const isRunning = useStore(runtime?.stores.monitoring ?? NO_MONITORING, isMonitoring);
  const [sheet, setSheet] = useState<'files' | 'restore' | null>(null);
  const [ask, dialog] = useConfirm();
  const close = () => setSheet(null);

  const stopAndSave = {
    label: 'Stop & save',
    onPress: () => attempt('Could not save the session', () => runtime?.monitoring.stop()),
  };

  const askToErase = () =>
    ask({
      title: 'Erase everything?',
      body: 'Every record, all audio and every export on this phone is deleted for good. Share the files first if you may need them.',
      confirmLabel: 'Erase',
      onConfirm: () => attempt('Not everything was erased', restore.replaceWithNothing),
    });

  return (
    <Page>
      <TabHeader title="Earwitness" />
      <Content>
        <NoticeCard edge="over" {...(isDamage(failure) ? DAMAGED : UNOPENED)} />
        {isRunning && <NoticeCard title="Monitoring is still running" actions={[stopAndSave]} />}
        <Card title="What you can do">
          <LinkTile
            icon="share-nodes"
            title="Share the files"
            text="Put your audio, exports and database somewhere safe"
            onPress={() => setSheet('files')}
          />
          <LinkTile
            icon="clock-rotate-left"
            title="Restore a backup"
            text="Go on from the day that it was made"
            onPress={() => setSheet('restore')}
          />
          <LinkTile
            icon="trash-can"
            title="Erase everything"
            text="Start again with an empty app"
            onPress={askToErase}
          />
        </Card>
        <Caption centered selectable>
          What went wrong: {failure.message}
        </Caption>
      </Content>
      <Footer>
        <Button label="Try again" icon="rotate-right" onPress={tryAgain} />
      </Footer>
      {sheet === 'files' && <RescuedFilesSheet onClose={close} />}
      {sheet === 'restore' && (
        <RestoreSheet present={null} isMonitoring={isRunning} onClose={close} />
      )}
      {dialog}
    </Page>
  );
}
