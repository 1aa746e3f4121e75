import { useEffect } from 'react';
import { describeTimes } from '../../components/incidents';
import { Button, Caption, Card, Fill, Row, Text } from '../../components/ui';
import { highest } from '../../domain/lists/picking';
import { periodOf } from '../../domain/sessions/timeline';
import { countOf } from '../../domain/text/format';
import { dayOf, nightOf, shiftDay } from '../../domain/time/timestamps';
import { useQuery, useRuntime, useToday } from '../../hooks';
import { nightInReview, type SessionInReview } from '../../services/review/nightInReview';
import type { Day, Session } from '../../types';
import { useAppNavigation } from '../routes';
import { SoundStrip } from './SoundStrip';
import { isNight, titleOf } from './wording';

function headingOf(session: Session, today: Day) {
  if (isNight(session) && nightOf(session.startedAt) === shiftDay(today, -1)) {
    return 'Last night';
  }
  return dayOf(session.startedAt) === today ? 'Today' : titleOf(session, today);
}

function WaitingNight({ night }: { night: SessionInReview[] }) {
  const { review } = useRuntime();
  const navigation = useAppNavigation();
  const waiting = night.filter(session => session.review === 'waiting');
  const longest = highest(waiting, ({ durationMs }) => durationMs);
  const groups = useQuery(database => database.soundGroups.of(longest.id), [longest.id]);
  const isGrouped = groups.length > 0;

  useEffect(() => {
    if (!isGrouped) {
      // The review tries again, and tells of a failure.
      review.prepare(longest.id).catch(() => {});
    }
  }, [review, longest.id, isGrouped]);

  const strips = groups.map(({ summary }) => summary.strip);
  const strip = (strips[0] ?? [0]).map((_, part) => Math.max(0, ...strips.map(each => each[part])));
  const incidentCount = night.reduce((sum, session) => sum + session.incidentCount, 0);
  const soFar = `${incidentCount > 0 ? countOf(incidentCount, 'incident') : 'No incidents'} so far`;
  const whole = {
    startedAt: night[0].startedAt,
    endedAt: periodOf(night[night.length - 1]).endedAt,
  };

  return (
    <Card title={headingOf(longest, useToday())} summary={describeTimes(whole)}>
      <Row>
        <Fill>
          <Text weight="semibold">
            {isGrouped ? `${countOf(groups.length, 'group')} of sounds` : 'Grouping the sounds…'}
          </Text>
          <Caption>{waiting.length > 1 ? `${waiting.length} sessions · ${soFar}` : soFar}</Caption>
        </Fill>
        <Button
          small
          label="Review"
          onPress={() => navigation.navigate('Review', { sessionId: waiting[0].id })}
        />
      </Row>
      <SoundStrip strip={strip} session={longest} />
    </Card>
  );
}

/** Leads to the review of the latest night that waits for one. */
export function LastNightCard() {
  const night = useQuery(database => {
    const latestId = database.reviews.waiting().pop();
    return latestId ? nightInReview(database, latestId) : [];
  }, []);
  return night.length > 0 && <WaitingNight night={night} />;
}
