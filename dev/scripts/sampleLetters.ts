import {
  allLetterChoices,
  buildLetter,
  draftLetter,
  isFriendlyNote,
  letterNameOf,
  lettersOf,
  roleOf,
} from '../../src/documents';
import { disturbancesOf } from '../../src/domain/diary/disturbances';
import { dayOf, shiftDay } from '../../src/domain/time/timestamps';
import type { Evidence, LetterChoice, SentLetter } from '../../src/types';
import { peopleIn } from '../sample/otherRegions';

const DAYS_BETWEEN_LETTERS = 15;

/** The friendly note and the earlier letters to the same addressee, all of them unanswered. */
function lettersBefore(choice: LetterChoice, { madeAt, profile }: Evidence): SentLetter[] {
  const ladder = lettersOf(choice).filter(
    kind => kind.addressee === choice.addressee || isFriendlyNote(kind),
  );
  const count = ladder.findIndex(
    ({ addressee, stage }) => addressee === choice.addressee && stage === choice.stage,
  );
  return ladder.slice(0, count).map(({ role, stage, waitDays }, index) => {
    const day = shiftDay(dayOf(madeAt), (index - count) * DAYS_BETWEEN_LETTERS);
    return {
      id: day,
      kind: 'letter',
      day,
      datedOn: day,
      replyBy: shiftDay(day, waitDays),
      contact: peopleIn(choice, role, profile).recipient,
      stage,
      delivery: 'post',
      note: '',
    };
  });
}

/** A letter to the animal service is about the barking alone, where the diary has some. */
function diaryFor({ addressee }: LetterChoice, evidence: Evidence) {
  const incidents = evidence.incidents.filter(({ noiseType }) => noiseType === 'dog');
  return addressee === 'animals' && incidents.length > 0
    ? { ...evidence, incidents, disturbances: disturbancesOf(incidents) }
    : evidence;
}

/** Every letter of the resident's country, each as it would be at its point in a dispute. */
export function* sampleLettersOf(evidence: Evidence) {
  const choices = allLetterChoices().filter(({ country }) => country === evidence.profile.country);
  for (const choice of choices) {
    const addressed = {
      ...diaryFor(choice, evidence),
      ...peopleIn(choice, roleOf(choice.addressee), evidence.profile),
      history: lettersBefore(choice, evidence),
    };
    const { job } = buildLetter(addressed, choice, draftLetter(addressed, choice).text);
    yield { name: letterNameOf(choice), html: job.html };
  }
}
