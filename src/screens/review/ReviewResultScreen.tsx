import { useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { Button, ButtonRow, Caption, Card, showToast, Text } from '../../components/ui';
import { disturbancesOf } from '../../domain/diary/disturbances';
import { countOf, formatBytes } from '../../domain/text/format';
import { epochMsOf } from '../../domain/time/timestamps';
import { useJobProgress, useQuery, useSettings, useToday } from '../../hooks';
import { nightInReview, type SessionInReview } from '../../services/review/nightInReview';
import { AccountCard } from '../diary/AccountCard';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { JobProgress } from '../storage/JobProgress';
import { LoggedRow } from './LoggedRow';
import { SpareAudioCard } from './SpareAudioCard';
import { useFinishing } from './useFinishing';
import { titleOf } from './wording';

const ROWS_AT_A_TIME = 12;

function useLogged(night: SessionInReview[]) {
  return useQuery(
    database => {
      const all = night.flatMap(({ id }) =>
        database.incidents.all({ sessionId: id, setAside: 'too' }),
      );
      const logged = all.filter(({ setAside }) => !setAside);
      const removed = all.filter(({ setAside, judgedBy }) => setAside && judgedBy === 'resident');
      const disturbances = disturbancesOf(logged);
      return {
        logged,
        count: disturbances.length,
        ignoredCount: all.length - logged.length - removed.length,
        rows: [...disturbances, ...disturbancesOf(removed)].sort(
          (a, b) => epochMsOf(a.startedAt) - epochMsOf(b.startedAt),
        ),
      };
    },
    [night],
  );
}

function Result({ night }: { night: SessionInReview[] }) {
  const { logged, count, ignoredCount, rows } = useLogged(night);
  const { spareBytes, dialog, leave, freeAndLeave } = useFinishing(night);
  const { freeAudioAfterReview } = useSettings();
  const freeing = useJobProgress('keepClips');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const spare = formatBytes(spareBytes);

  function finish() {
    if (count > 0) {
      const title = `${countOf(count, 'disturbance')} logged`;
      showToast('done', title, 'Send evidence from Reports.');
    }
    leave();
  }

  function ending() {
    if (freeing !== null) {
      return <JobProgress label="Copying the clips" fraction={freeing} />;
    }
    if (spareBytes <= 0) {
      return <Button label="Done" onPress={finish} />;
    }
    return freeAudioAfterReview ? (
      <Button label={`Done, and free ${spare}`} onPress={freeAndLeave} />
    ) : (
      <ButtonRow>
        <Button label={`Free ${spare}`} kind="outlined" onPress={freeAndLeave} />
        <Button label="Done" onPress={finish} />
      </ButtonRow>
    );
  }

  return (
    <StackPage kind="Review, last step" title={titleOf(night[night.length - 1], useToday())}>
      <Content>
        {logged.length > 0 && <AccountCard incidents={logged} />}
        <Card title="Logged" summary={count > 0 ? countOf(count, 'disturbance') : undefined}>
          {rows.length === 0 && <Text>Nothing was logged. Go back to change an answer.</Text>}
          {rows.slice(0, shown).map(disturbance => (
            <LoggedRow key={disturbance.id} disturbance={disturbance} />
          ))}
          {rows.length > shown && (
            <Button
              small
              kind="outlined"
              label="Show more"
              onPress={() => setShown(shown + ROWS_AT_A_TIME)}
            />
          )}
          {ignoredCount > 0 && (
            <Caption>
              {`Your answers set aside ${countOf(ignoredCount, 'incident')}, which you can bring back in Incidents.`}
            </Caption>
          )}
        </Card>
        {spareBytes > 0 && <SpareAudioCard spareBytes={spareBytes} />}
      </Content>
      <Footer>{ending()}</Footer>
      {dialog}
    </StackPage>
  );
}

export function ReviewResultScreen({ route }: ScreenProps<'ReviewResult'>) {
  const { sessionId } = route.params;
  const night = useQuery(database => nightInReview(database, sessionId), [sessionId]);
  return night.length > 0 ? <Result night={night} /> : <DeletedPage title="Session" />;
}
