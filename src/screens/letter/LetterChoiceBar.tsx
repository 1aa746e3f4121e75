import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Caption, Chip, OptionSheet, Row } from '../../components/ui';
import { lettersOf, offersEnglish } from '../../documents';
import { sentLetters } from '../../domain/case/history';
import { placeOf } from '../../domain/profile/countries';
import { formatLongDay, formatShortDay } from '../../domain/text/format';
import { useProfile, useQuery, useRuntime, useToday } from '../../hooks';
import { letterInHand } from '../../services/case/standing';
import type { LetterKey, LetterKind, LetterStage } from '../../types';
import { roleLabelOf, roleOptionsOf } from '../contacts/roles';
import { useSaveProfile } from '../forms/useSave';

interface Props {
  kind: LetterKind;
  onChoose(letter: LetterKey): void;
}

/** Whom the letter is for, which letter it is and, in Québec, its language. */
export function LetterChoiceBar({ kind, onChoose }: Props) {
  const { database } = useRuntime();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const today = useToday();
  const [open, setOpen] = useState<'role' | 'stage' | null>(null);
  const { role } = kind;
  const history = useQuery(({ caseEvents }) => sentLetters(caseEvents.all(), role), [role]);
  const lastSent = (stage: LetterStage) => history.filter(letter => letter.stage === stage).at(-1);
  const sentOn = lastSent(kind.stage)?.day;

  function progressOf({ stage }: LetterKind) {
    const sent = lastSent(stage);
    return database.drafts.unfinished().some(draft => draft.role === role && draft.stage === stage)
      ? 'Draft'
      : sent && `Sent ${formatShortDay(sent.day, today)}`;
  }

  return (
    <Row wrap>
      <Chip
        icon="chevron-down"
        label={`To: ${roleLabelOf(role, profile)}`}
        onPress={() => setOpen('role')}
      />
      <Chip
        icon="chevron-down"
        label={kind.label}
        spokenLabel={`Letter: ${kind.label}`}
        onPress={() => setOpen('stage')}
      />
      {offersEnglish(profile) && (
        <Chip
          role="checkbox"
          icon="language"
          label="In English"
          chosen={profile.prefersEnglish}
          onPress={() => saveProfile({ prefersEnglish: !profile.prefersEnglish })}
        />
      )}
      {sentOn && (
        <Caption style={styles.line}>
          You sent one on {formatLongDay(sentOn, today)}. This is a new letter.
        </Caption>
      )}
      {open === 'role' && (
        <OptionSheet
          title="Who is it for?"
          options={roleOptionsOf(profile)}
          value={role}
          onChoose={next => onChoose(letterInHand(database, profile, next))}
          onClose={() => setOpen(null)}
        />
      )}
      {open === 'stage' && (
        <OptionSheet
          title="Which letter?"
          options={lettersOf(placeOf(profile))
            .filter(letter => letter.role === role)
            .map(letter => ({
              value: letter.stage,
              label: letter.label,
              detail: progressOf(letter),
            }))}
          value={kind.stage}
          onChoose={stage => onChoose({ role, stage })}
          onClose={() => setOpen(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
