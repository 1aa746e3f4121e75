import { NOISE_TYPE_OPTIONS } from '../../components/incidents';
import { Chip, Divider, Row } from '../../components/ui';
import type { Answer, SoundGroup } from '../../types';
import { ANSWERS } from './wording';

export interface AnswerProps {
  group: SoundGroup;
  /** Null takes the answer back. */
  onAnswer(answer: Answer | null): void;
  onSplit(): void;
}

export function AnswerChips({ group, onAnswer, onSplit }: AnswerProps) {
  const chipFor = (answer: Answer, label: string) => {
    const chosen = group.answer === answer;
    const suggested = !group.answer && group.suggestion === answer;
    return (
      <Chip
        key={answer}
        label={suggested ? `${label}?` : label}
        spokenLabel={`${label}${suggested ? ', suggested' : ''}${chosen ? ', chosen. Take it back' : ''}`}
        icon={ANSWERS[answer].icon}
        chosen={chosen}
        dashed={suggested}
        onPress={() => onAnswer(chosen ? null : answer)}
      />
    );
  };

  return (
    <>
      <Row wrap role="group" aria-label="What is this sound?">
        {NOISE_TYPE_OPTIONS.map(({ value, label }) => chipFor(value, label))}
      </Row>
      <Divider />
      <Row wrap>
        {chipFor('ignore', 'Ignore: ours or harmless')}
        {group.summary.canSplit && <Chip label="It’s a mix" icon="code-branch" onPress={onSplit} />}
      </Row>
    </>
  );
}
