import { buildLetter, draftLetter, lettersOf, roleOf } from '../../src/documents';
import { shiftDay } from '../../src/domain/time/timestamps';
import { fullProfile } from './profiles';

/** `GB/ENG/landlord`, or with its stage: `DE//authority/formal`. */
export function choiceOf(name) {
  const [country, region, addressee, stage = 'first'] = name.split('/');
  return { country, region: region || null, addressee, stage };
}

/** The names of every letter in places such as `GB/ENG` and `DE/`. */
export const namesIn = (...places) =>
  places.flatMap(place =>
    lettersOf(choiceOf(place)).map(({ addressee, stage }) => `${place}/${addressee}/${stage}`),
  );

const NAMES = {
  neighbour: 'Mr Noisy',
  landlord: 'Example Homes',
  association: 'Example Association',
  authority: 'Example Council',
  animals: 'Example Rangers',
};

const contactOf = role => ({
  role,
  name: NAMES[role],
  address: '1 Model Square\nSampleton\nSA1 7EW',
  reference: '',
});

export const exchange = (kind, role, day) => ({
  id: `${kind}/${role}/${day}`,
  kind,
  day,
  contact: contactOf(role),
  note: 'A private note',
});

export const sentLetter = (role, stage, day, overrides) => ({
  ...exchange('letter', role, day),
  stage,
  delivery: 'post',
  datedOn: day,
  replyBy: shiftDay(day, 14),
  ...overrides,
});

/** A letter from that country's resident. `all` is its whole editable text. */
export function letterOf(name, evidence, { profile, recipient, history = [] } = {}) {
  const choice = choiceOf(name);
  const addressed = {
    ...evidence,
    profile: { ...fullProfile(choice.country), ...profile },
    recipient: { ...contactOf(roleOf(choice.addressee)), ...recipient },
    history,
  };
  const draft = draftLetter(addressed, choice);
  return {
    ...draft,
    all: Object.values(draft.text).filter(Boolean).join('\n'),
    advice: draft.cautions.map(({ english }) => english).join(' '),
    build: edits => buildLetter(addressed, choice, { ...draft.text, ...edits }),
  };
}
