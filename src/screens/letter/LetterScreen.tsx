import { useMemo, useState } from 'react';
import { Loading } from '../../components/layout';
import { Caption, Card, IconButton } from '../../components/ui';
import { lacksRegion, lettersOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { lacksState } from '../../domain/profile/formRules';
import { formatRange } from '../../domain/text/format';
import { useProfile, useRuntime } from '../../hooks';
import { recipientRoleOf } from '../../services/case/contacts';
import { letterInHand } from '../../services/case/standing';
import type { LetterKey, Profile } from '../../types';
import { StackPage } from '../pages/StackPage';
import { CountryFields } from '../profile/CountryFields';
import type { ScreenProps } from '../routes';
import { LetterChoiceBar } from './LetterChoiceBar';
import { LetterEditor } from './LetterEditor';
import { NoLetter } from './NoLetter';
import { draftKeyOf } from './useDraft';
import { useFreshLetter } from './useFreshLetter';

/** A change of country can leave a letter chosen that does not exist there. */
function kindOf({ role, stage }: LetterKey, profile: Profile) {
  const letters = lettersOf(placeOf(profile));
  return (
    letters.find(letter => letter.role === role && letter.stage === stage) ??
    letters.find(letter => letter.role === recipientRoleOf(profile))!
  );
}

export function LetterScreen({ route: { params }, navigation }: ScreenProps<'Letter'>) {
  const { database } = useRuntime();
  const profile = useProfile();
  const [chosen, setChosen] = useState(() => params.letter ?? letterInHand(database, profile));
  const [asksPlace] = useState(lacksRegion(profile));
  const kind = useMemo(() => kindOf(chosen, profile), [chosen, profile]);
  const [letter, setLetter] = useFreshLetter(kind, params.selection);

  const choices = (
    <>
      {(asksPlace || lacksState(profile)) && (
        <Card title="Where do you live?">
          <CountryFields isForLetter />
          <Caption>The letter refers to the law there.</Caption>
        </Card>
      )}
      <LetterChoiceBar kind={kind} onChoose={setChosen} />
    </>
  );

  return (
    <StackPage
      kind={letter?.evidence.incidents.length ? formatRange(letter.selection.range) : undefined}
      title="Letter"
      action={
        <IconButton
          label="Edit profile"
          icon="user"
          onPress={() => navigation.navigate('Profile')}
        />
      }
    >
      {letter && (
        <LetterEditor
          key={JSON.stringify(draftKeyOf(letter))}
          letter={letter}
          onOutdated={setLetter}
        >
          {choices}
        </LetterEditor>
      )}
      {letter === null && <NoLetter lacksState={lacksState(profile)}>{choices}</NoLetter>}
      {letter === undefined && <Loading label="Writing the letter" />}
    </StackPage>
  );
}
