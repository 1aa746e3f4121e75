import { Content } from '../../components/layout';
import { Caption, Card, Figures, LinkTile, NoticeCard, Point } from '../../components/ui';
import { formatBytes, formatDayAndClock } from '../../domain/text/format';
import { useFreeBytes, useQuery, useRuntime } from '../../hooks';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { TemporaryCopiesCard } from './TemporaryCopiesCard';

/** Each takes a look at all of its incidents, and the largest few free the most. */
const SESSIONS_OFFERED = 10;

function Shortfall({ neededBytes, freeBytes }: { neededBytes: number; freeBytes: number }) {
  return neededBytes > freeBytes ? (
    <NoticeCard
      title={`Free ${formatBytes(neededBytes - freeBytes)} more`}
      body={`That needs ${formatBytes(neededBytes)} of free space. Nothing was changed.`}
    />
  ) : (
    <NoticeCard edge="accent" title="There is room now" body="Go back and try again." />
  );
}

export function FreeSpaceScreen({ route, navigation }: ScreenProps<'FreeSpace'>) {
  const { sessionAudio } = useRuntime();
  const freeBytes = useFreeBytes();
  const audioBytes = useQuery(database => database.sessions.totals().bytes, []);
  const sessions = useQuery(
    database =>
      database.storage
        .sessionFiles()
        .filter(({ state }) => state !== 'recording')
        .slice(0, SESSIONS_OFFERED)
        .map(session => ({
          ...session,
          spareBytes: sessionAudio.spareBytesOf(session),
        }))
        .sort((a, b) => b.spareBytes - a.spareBytes),
    [sessionAudio],
  );

  return (
    <StackPage title="Free up space">
      <Content>
        {route.params && freeBytes !== null && (
          <Shortfall {...route.params} freeBytes={freeBytes} />
        )}
        <Figures
          figures={[
            {
              label: 'Free on this phone',
              value: freeBytes === null ? '–' : formatBytes(freeBytes),
            },
            { label: 'Used by audio', value: formatBytes(audioBytes) },
          ]}
        />
        <TemporaryCopiesCard />
        {sessions.length > 0 && (
          <Card title="Largest sessions">
            <Caption>
              Open one to free its spare audio, which leaves its clips, graph and incidents whole,
              or to delete it.
            </Caption>
            {sessions.map(({ id, startedAt, spareBytes, audioBytes: bytes }) => (
              <LinkTile
                key={id}
                icon={spareBytes > 0 ? 'scissors' : 'file-audio'}
                title={formatDayAndClock(startedAt)}
                text={
                  spareBytes > 0
                    ? `${formatBytes(spareBytes)} of ${formatBytes(bytes)} can be freed`
                    : `${formatBytes(bytes)}, all of it clips`
                }
                onPress={() => navigation.push('Session', { id })}
              />
            ))}
          </Card>
        )}
        <Card title="Outside Earwitness">
          <Point
            icon="photo-film"
            title="Videos, downloads and unused apps"
            text="The phone’s own settings list them under Storage."
          />
        </Card>
      </Content>
    </StackPage>
  );
}
