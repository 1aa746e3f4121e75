import { Card, LinkTile, Point } from '../../components/ui';
import { letterBeyond } from '../../domain/case/nextStep';
import { useRuntime } from '../../hooks';
import { contactOf } from '../../services/case/contacts';
import type { Standing } from '../../services/case/standing';
import { lastResortAfter } from '../../services/case/standing';
import { ROLES } from '../contacts/roles';
import { useOpenLetter } from '../letter/useOpenLetter';
import { letterTitleOf } from './eventWording';

/** Whom to turn to after the contact that the next step is about. */
export function FallbackCard({ standing }: { standing: Standing }) {
  const { database } = useRuntime();
  const openLetter = useOpenLetter();
  const { step, profile, letters } = standing;
  const isSuggesting = step.kind !== 'waiting' && step.kind !== 'quiet';
  const { role } =
    step.kind === 'begin' ? step.letter : (isSuggesting && step.letter) || step.sent.contact;
  const letter = letterBeyond(role, standing);

  if (letter && !(isSuggesting && letter === step.letter)) {
    return (
      <Card title="If that does not help">
        <LinkTile
          icon={ROLES[letter.role].icon}
          title={letterTitleOf(
            { ...letter, contact: contactOf(database, profile, letter.role) },
            letters,
          )}
          text={letter.purpose}
          onPress={() => openLetter(undefined, { role: letter.role, stage: letter.stage })}
        />
      </Card>
    );
  }
  const { name, detail, timeLimit } = lastResortAfter(role, standing);
  const isSuggestedAlready = isSuggesting && !step.letter;
  return (
    !isSuggestedAlready && (
      <Card title="If letters do not help">
        <Point icon="scale-balanced" title={name} text={[detail, timeLimit].join(' ').trim()} />
      </Card>
    )
  );
}
