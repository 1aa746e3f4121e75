import { StyleSheet, View } from 'react-native';
import { Caption, EdgedCard, Fill, Text } from '../../components/ui';
import type { Outcome } from '../../domain/case/nextStep';
import { countOf } from '../../domain/text/format';
import { useQuery, useRuntime } from '../../hooks';
import { disturbedAfter } from '../../services/case/periods';
import type { Standing } from '../../services/case/standing';
import { SPACE } from '../../theme';
import type { Day } from '../../types';
import { StepActions } from './StepActions';
import { stepWordingOf } from './stepWording';

function DisturbedSince({
  outcome: { kind, sent, repliedOn },
  today,
}: {
  outcome: Outcome;
  today: Day;
}) {
  const runtime = useRuntime();
  const since = kind === 'overdue' ? sent.datedOn : (repliedOn ?? sent.day);
  const { unit, count, isAtLeast } = useQuery(
    () => disturbedAfter(runtime, since, today),
    [runtime, since, today],
  );
  const more = `${isAtLeast ? 'at least ' : ''}${countOf(count, `more disturbed ${unit}`)}`;
  return (
    count > 0 && ` You have logged ${more} since ${kind === 'overdue' ? 'you wrote' : 'then'}.`
  );
}

export function NextStepCard({ standing }: { standing: Standing }) {
  const { step, unsent, resolvedOn, today } = standing;
  const { title, reason, isDue } = stepWordingOf(standing);

  return (
    <EdgedCard edge={isDue ? 'near' : 'accent'}>
      <Fill style={styles.content}>
        <View>
          {!resolvedOn && <Caption>Next step</Caption>}
          <Text role="heading" size="lead" weight="semibold">
            {title}
          </Text>
          <Text color="muted">
            {reason}
            {isDue && !unsent && step.kind !== 'begin' && (
              <DisturbedSince outcome={step} today={today} />
            )}
          </Text>
        </View>
        <StepActions standing={standing} />
      </Fill>
    </EdgedCard>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.md },
});
