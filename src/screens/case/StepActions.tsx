import { type Action, attempt, Button, ButtonRow, Progress } from '../../components/ui';
import { isNote } from '../../domain/case/nextStep';
import { useJobProgress, useRuntime } from '../../hooks';
import { contactOf } from '../../services/case/contacts';
import { wholeCase } from '../../services/case/periods';
import type { Standing } from '../../services/case/standing';
import { lastResortAfter } from '../../services/case/standing';
import type { LetterKind, SentLetter, UnsentLetter } from '../../types';
import { useOpenLetter } from '../letter/useOpenLetter';
import { useMakeAndShare } from '../reports/useMakeAndShare';
import { useAppNavigation } from '../routes';
import { letterTitleOf } from './eventWording';
import { Risks, Suggestion } from './Suggestion';
import { useSentQuestion } from './useSentQuestion';

const change = (work: () => void) => () => attempt('Could not change your case', work);

const Buttons = ({ main, other }: { main?: Action; other?: Action }) => (
  <ButtonRow>
    {[main, other].flatMap(action =>
      action ? (
        <Button
          key={action.label}
          small
          kind={action === main ? 'primary' : 'outlined'}
          {...action}
        />
      ) : (
        []
      ),
    )}
  </ButtonRow>
);

function AnswerSent({ letter: { id } }: { letter: UnsentLetter }) {
  const { caseTimeline } = useRuntime();
  const [askWhetherSent, sentSheet] = useSentQuestion();
  return (
    <>
      <Buttons
        main={{ label: 'Yes, I sent it', onPress: () => askWhetherSent(id) }}
        other={{
          label: 'I will not send it',
          onPress: change(() => caseTimeline.forgetUnsent(id)),
        }}
      />
      {sentSheet}
    </>
  );
}

interface SuggestionProps {
  standing: Standing;
  other?: Action;
}

function WriteLetter({ kind, standing, other }: SuggestionProps & { kind: LetterKind }) {
  const { database } = useRuntime();
  const openLetter = useOpenLetter();
  const { role, stage, purpose, risks } = kind;
  const letter = { stage, contact: contactOf(database, standing.profile, role) };
  const what = stage === 'reminder' ? 'a reminder' : isNote(letter) ? 'the note' : 'the letter';
  return (
    <>
      {stage !== 'reminder' && standing.step.kind !== 'begin' && (
        <Suggestion title={letterTitleOf(letter, standing.letters)} text={purpose} />
      )}
      <Risks risks={risks} />
      <Buttons
        main={{ label: `Write ${what}`, onPress: () => openLetter(undefined, { role, stage }) }}
        other={other}
      />
    </>
  );
}

function LastResort({ after, standing, other }: SuggestionProps & { after: SentLetter }) {
  const runtime = useRuntime();
  const makeAndShare = useMakeAndShare();
  const progress = useJobProgress('pdfReport');
  const { role } = after.contact;
  const { name, detail, timeLimit } = lastResortAfter(role, standing);

  // It is not for the contact last written to, so it names no recipient.
  const gather = async () => ({
    ...(await runtime.evidence.gather(wholeCase(runtime))),
    recipient: { role, name: '', address: '', reference: '' },
  });
  const makeReport = () => runtime.exporting.makeReport(gather());
  const main = { label: 'Make the report', onPress: () => makeAndShare(makeReport) };

  return (
    <>
      <Suggestion title={`Take it further: ${name}`} text={detail} />
      {timeLimit && <Risks risks={[`Time limit: ${timeLimit}`]} />}
      <Buttons main={standing.lastNoiseOn ? main : undefined} other={other} />
      {progress !== null && <Progress label="Making the report" fraction={progress} />}
    </>
  );
}

/** What the resident can do about the next step. */
export function StepActions({ standing }: { standing: Standing }) {
  const { caseTimeline } = useRuntime();
  const navigation = useAppNavigation();
  const { step, unsent, resolvedOn } = standing;

  if (resolvedOn) {
    return <Buttons other={{ label: 'Reopen the case', onPress: change(caseTimeline.reopen) }} />;
  }
  if (unsent) {
    return <AnswerSent letter={unsent} />;
  }
  if (step.kind === 'begin') {
    return <WriteLetter kind={step.letter} standing={standing} />;
  }
  if (step.kind === 'quiet') {
    return <Buttons main={{ label: 'Mark as resolved', onPress: change(caseTimeline.resolve) }} />;
  }

  const addReply = () =>
    navigation.navigate('CaseEvent', { kind: 'replied', role: step.sent.contact.role });
  const other = step.repliedOn ? undefined : { label: 'They replied', onPress: addReply };
  if (step.kind === 'waiting') {
    return other && <Buttons other={other} />;
  }
  return step.letter ? (
    <WriteLetter kind={step.letter} standing={standing} other={other} />
  ) : (
    <LastResort after={step.sent} standing={standing} other={other} />
  );
}
