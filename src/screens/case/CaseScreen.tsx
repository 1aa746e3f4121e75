import { Content, Footer } from '../../components/layout';
import { attempt, Button, IconButton, LinkButton, showToast } from '../../components/ui';
import { useRuntime } from '../../hooks';
import { useOpenLetter } from '../letter/useOpenLetter';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { FallbackCard } from './FallbackCard';
import { NextStepCard } from './NextStepCard';
import { Timeline } from './Timeline';
import { useStanding } from './useStanding';

export function CaseScreen({ navigation }: ScreenProps<'Case'>) {
  const { caseTimeline } = useRuntime();
  const standing = useStanding();
  const openLetter = useOpenLetter();
  const { step, resolvedOn, history } = standing;

  const resolve = () =>
    attempt('Could not change your case', () => {
      caseTimeline.resolve();
      showToast('done', 'Marked as resolved');
    });

  return (
    <StackPage
      title="Your case"
      action={
        <IconButton
          label="Contacts"
          icon="address-book"
          onPress={() => navigation.navigate('Contacts')}
        />
      }
    >
      <Content>
        <NextStepCard standing={standing} />
        <Timeline standing={standing} />
        {!resolvedOn && step.kind !== 'quiet' && (
          <>
            <FallbackCard standing={standing} />
            {history.length > 0 && <LinkButton label="Mark as resolved" onPress={resolve} />}
          </>
        )}
      </Content>
      <Footer>
        <Button label="Write another letter" icon="envelope" kind="outlined" onPress={openLetter} />
      </Footer>
    </StackPage>
  );
}
