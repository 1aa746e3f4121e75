import type { IconName, Option } from '../../components/ui';
import { isNote } from '../../domain/case/nextStep';
import { countOf } from '../../domain/text/format';
import type { CaseEvent, Contact, Delivery, FiledEvent, LetterKind, SentLetter } from '../../types';
import { ROLES } from '../contacts/roles';

export const EVENT_KINDS: Required<Option<CaseEvent['kind']>>[] = [
  { value: 'spoke', label: 'I spoke to them', icon: 'comments' },
  { value: 'called', label: 'I called', icon: 'phone' },
  { value: 'letter', label: 'I wrote', icon: 'envelope' },
  { value: 'replied', label: 'They replied', icon: 'reply' },
  { value: 'visited', label: 'They visited', icon: 'door-open' },
];

export const DELIVERIES: (Option<Delivery> & { told: string })[] = [
  { value: 'email', label: 'Email', told: 'Sent by email' },
  { value: 'post', label: 'Post', told: 'Sent by post' },
  { value: 'recordedPost', label: 'Recorded post', told: 'Sent by recorded post' },
  { value: 'hand', label: 'By hand', told: 'Delivered by hand' },
  { value: 'online', label: 'Online form', told: 'Sent through an online form' },
];

export const deliveryOf = ({ delivery }: SentLetter) =>
  DELIVERIES.find(({ value }) => value === delivery)!.told;

/** Those labels of the authority that fit a sentence. */
const LOCAL_NOUNS: Record<string, string | undefined> = {
  'Bylaw office': 'the bylaw office',
  Council: 'the council',
  EPA: 'the EPA',
  Ordnungsamt: 'the Ordnungsamt',
  Police: 'the police',
};

/** The neighbour's name is often a form of address, such as “The occupier”, which fits no sentence. */
export function nameOf({ name, role }: Pick<Contact, 'name' | 'role'>, letters: LetterKind[]) {
  const label = letters.find(letter => letter.role === role)?.roleLabel;
  return (role !== 'neighbour' && name) || (label && LOCAL_NOUNS[label]) || ROLES[role].noun;
}

export function letterTitleOf(
  { contact, stage }: Pick<SentLetter, 'contact' | 'stage'>,
  letters: LetterKind[],
) {
  const kind = letters.find(each => each.role === contact.role && each.stage === stage);
  return `${kind?.label ?? 'Letter'} to ${nameOf(contact, letters)}`;
}

const EXCHANGES = {
  spoke: 'Spoke to',
  called: 'Called',
  visited: 'Visit from',
  replied: 'Reply from',
};

export interface EventWording {
  icon: IconName;
  title: string;
  detail: string;
}

export function eventWordingOf(event: FiledEvent, letters: LetterKind[]): EventWording {
  const { contact, copy, note } = event;
  const details = [
    event.kind === 'letter' && deliveryOf(event),
    copy?.incidentCount && countOf(copy.incidentCount, 'incident'),
    note,
    contact.reference && `ref. ${contact.reference}`,
  ];
  return {
    icon:
      event.kind === 'letter' && isNote(event)
        ? 'note-sticky'
        : EVENT_KINDS.find(({ value }) => value === event.kind)!.icon,
    title:
      event.kind === 'letter'
        ? letterTitleOf(event, letters)
        : `${EXCHANGES[event.kind]} ${nameOf(contact, letters)}`,
    detail: details.filter(Boolean).join(' · '),
  };
}
