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
import type {
  Contact,
  ContactRole,
  Evidence,
  LetterChoice,
  Place,
  SentLetter,
} from '../../src/types';
import { CONTACTS } from '../sample/people';

const DAYS_BETWEEN_LETTERS = 15;

/** Where a council is not the body that enforces. */
const REGIONAL_CONTACTS: Partial<Record<string, Partial<Contact>>> = {
  'AU-ACT-authority': {
    name: 'Environment Protection Authority',
    address: '1 Old Survey Circuit\nCanberra ACT 2601',
  },
  'AU-ACT-animals': {
    name: 'Domestic Animal Services',
    address: '2 Old Survey Circuit\nCanberra ACT 2601',
  },
  'AU-NT-authority': {
    name: 'Northern Territory Police',
    address: '1 Old Telegraph Lane\nDarwin NT 0800',
  },
};

function contactIn({ country, region }: Place, role: ContactRole): Contact {
  const [contact] = CONTACTS[country].filter(each => each.role === role);
  return { ...contact, ...REGIONAL_CONTACTS[`${country}-${region}-${role}`] };
}

/** The friendly note and the earlier letters to the same addressee, all of them unanswered. */
function lettersBefore(choice: LetterChoice, { madeAt }: Evidence): SentLetter[] {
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
      contact: contactIn(choice, role),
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
      recipient: contactIn(choice, roleOf(choice.addressee)),
      history: lettersBefore(choice, evidence),
    };
    const { job } = buildLetter(addressed, choice, draftLetter(addressed, choice).text);
    yield { name: letterNameOf(choice), html: job.html };
  }
}
