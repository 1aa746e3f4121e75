import { useCallback, useEffect, useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { attempt, Button, Caption, EmptyState, IconButton } from '../../components/ui';
import { hasOpenSuggestion } from '../../domain/review/groups';
import { countOf } from '../../domain/text/format';
import { useQuery, useRuntime, useToday } from '../../hooks';
import { nightInReview, type SessionInReview } from '../../services/review/nightInReview';
import type { SoundGroup } from '../../types';
import { DeletedPage } from '../pages/DeletedPage';
import { StackPage } from '../pages/StackPage';
import { type ScreenProps, useAppNavigation } from '../routes';
import { GroupingProgress } from './GroupingProgress';
import { GroupList } from './GroupList';
import { useReviewing } from './useReviewing';
import { titleOf } from './wording';

interface Props {
  session: SessionInReview;
  night: SessionInReview[];
}

function GoOn({ session, night, groups }: Props & { groups: SoundGroup[] }) {
  const { review } = useRuntime();
  const navigation = useAppNavigation();
  const suggested = groups.filter(hasOpenSuggestion);
  const unanswered = groups.filter(({ answer, suggestion }) => !answer && !suggestion).length;
  const next = night.find(({ id, review: state }) => state === 'waiting' && id !== session.id);

  async function goOn() {
    if (suggested.length > 0) {
      await review.accept(session.id, suggested);
    }
    await review.finish(session.id);
    if (next) {
      navigation.setParams({ sessionId: next.id });
    } else {
      navigation.navigate('ReviewResult', { sessionId: session.id });
    }
  }

  return (
    <Footer>
      <Button
        label={
          suggested.length > 0
            ? `Accept ${countOf(suggested.length, 'suggestion')} and go on`
            : 'Go on'
        }
        kind={unanswered > 0 && suggested.length === 0 ? 'outlined' : 'primary'}
        onPress={() => attempt('Could not save the answers', goOn)}
      />
      {unanswered > 0 && (
        <Caption
          centered
        >{`This skips ${countOf(unanswered, 'group')} without an answer.`}</Caption>
      )}
    </Footer>
  );
}

function SessionReview({ session, night }: Props) {
  const { id } = session;
  const { review } = useRuntime();
  const groups = useQuery(database => database.soundGroups.of(id), [id]);
  const reviewing = useReviewing(id, groups);
  const [failure, setFailure] = useState<Error | null>(null);
  const parts = night.filter(each => each.review);

  const open = useCallback(() => {
    setFailure(null);
    review.open(id).catch(setFailure);
  }, [review, id]);

  useEffect(() => {
    open();
    return () => {
      review.close();
    };
  }, [review, open]);

  return (
    <StackPage
      kind={
        parts.length > 1
          ? `Review, session ${parts.indexOf(session) + 1} of ${parts.length}`
          : 'Review'
      }
      title={titleOf(session, useToday())}
      action={
        <IconButton
          label="Undo"
          icon="rotate-left"
          disabled={!reviewing.canUndo}
          onPress={reviewing.undo}
        />
      }
    >
      {groups.length > 0 ? (
        <>
          <GroupList session={session} groups={groups} reviewing={reviewing} />
          <GoOn session={session} night={night} groups={groups} />
        </>
      ) : (
        <Content>
          {failure ? (
            <EmptyState
              icon="triangle-exclamation"
              title="Could not group the sounds"
              help={failure.message}
              action={{ label: 'Try again', onPress: open }}
            />
          ) : (
            <GroupingProgress />
          )}
        </Content>
      )}
    </StackPage>
  );
}

export function ReviewScreen({ route, navigation }: ScreenProps<'Review'>) {
  const { sessionId } = route.params;
  const night = useQuery(database => nightInReview(database, sessionId), [sessionId]);
  const session = night.find(({ id }) => id === sessionId);

  if (!session) {
    return <DeletedPage title="Session" />;
  }
  if (session.review) {
    return <SessionReview key={sessionId} session={session} night={night} />;
  }
  return (
    <StackPage title="Review">
      <EmptyState
        icon="ear-listen"
        title="Nothing to review"
        help={
          session.clipsOnly
            ? 'Only this session’s clips are kept. Its incidents can still be named or set aside.'
            : 'No sound stood out from the room in this session.'
        }
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
