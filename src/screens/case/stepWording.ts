import { isNote, type Outcome } from '../../domain/case/nextStep';
import { formatLongDay } from '../../domain/text/format';
import type { Standing } from '../../services/case/standing';
import { nameOf } from './eventWording';

interface StepWording {
  title: string;
  reason: string;
  /** Whether it is the resident's turn. */
  isDue?: boolean;
}

function outcomeWording(
  { kind, sent, dueOn, repliedOn }: Outcome,
  { letters, today }: Standing,
): StepWording {
  const name = nameOf(sent.contact, letters);
  const [due, sentOn] = [dueOn, sent.day].map(day => formatLongDay(day, today));
  const asked =
    dueOn === sent.replyBy ? `You asked for an answer by ${due}.` : `You wrote on ${sentOn}.`;
  const last = repliedOn
    ? `You had a reply from ${name} on ${formatLongDay(repliedOn, today)}.`
    : `You wrote to ${name} on ${sentOn}.`;

  switch (kind) {
    case 'waiting':
      return repliedOn || isNote(sent) || dueOn !== sent.replyBy
        ? { title: `Give it until ${due}`, reason: `${last} Keep up your diary meanwhile.` }
        : { title: `Waiting for ${name}`, reason: `${asked} Keep up your diary meanwhile.` };
    case 'overdue':
      return {
        title: `${name.replace(/^the /, 'The ')} has not replied`,
        reason: asked,
        isDue: true,
      };
    case 'goesOn':
      return { title: 'The noise goes on', reason: last, isDue: true };
    case 'quiet':
      return {
        title: 'It may have worked',
        reason: `${last} You have logged no noise after that day.`,
      };
  }
}

/** Where the case stands, in a title and a sentence or two. */
export function stepWordingOf(standing: Standing): StepWording {
  const { step, unsent, resolvedOn, letters, today } = standing;
  if (resolvedOn) {
    return {
      title: `Resolved on ${formatLongDay(resolvedOn, today)}`,
      reason: 'Your diary and letters are kept, should the noise come back.',
    };
  }
  if (unsent) {
    return {
      title: `Did you send your letter to ${nameOf(unsent.contact, letters)}?`,
      reason: `It is dated ${formatLongDay(unsent.datedOn, today)}. Later letters cite it only once it is sent.`,
      isDue: true,
    };
  }
  if (step.kind === 'begin') {
    const { role, purpose } = step.letter;
    const title =
      role === 'neighbour'
        ? 'Start with a friendly note'
        : `Write to ${nameOf({ role, name: '' }, letters)}`;
    return { title, reason: purpose };
  }
  return outcomeWording(step, standing);
}
