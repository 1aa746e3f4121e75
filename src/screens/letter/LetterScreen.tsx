import { useMemo, useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { Button, Caption, Card, EmptyState, IconButton } from '../../components/ui';
import { lettersOf, localeOf, regionsOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { lacksState } from '../../domain/profile/formRules';
import { useProfile, useRuntime } from '../../hooks';
import { recipientRoleOf } from '../../services/case/contacts';
import { letterInHand } from '../../services/case/standing';
import type { LetterKey, Profile } from '../../types';
import { StackPage } from '../pages/StackPage';
import { CountryFields } from '../profile/CountryFields';
import type { ScreenProps } from '../routes';
import { LetterChoiceBar } from './LetterChoiceBar';
import { LetterEditor } from './LetterEditor';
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
  const [asksPlace] = useState(!placeOf(profile).region && regionsOf(profile.country).length > 0);
  const kind = useMemo(() => kindOf(chosen, profile), [chosen, profile]);
  const [letter, readAgain] = useFreshLetter(kind, params.selection);
  const draftKey = { role: kind.role, stage: kind.stage, language: localeOf(profile).language };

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
      title="Letter"
      action={
        <IconButton
          label="Edit profile"
          icon="user"
          onPress={() => navigation.navigate('Profile')}
        />
      }
    >
      {letter ? (
        <LetterEditor
          key={Object.values(draftKey).join()}
          draftKey={draftKey}
          kind={kind}
          letter={letter}
          onOutdated={readAgain}
        >
          {choices}
        </LetterEditor>
      ) : (
        <>
          <Content>
            {choices}
            {!lacksState(profile) && (
              <EmptyState
                icon="book-open"
                title="This letter needs incidents"
                help="It rests on your diary. A friendly note to the neighbour needs none."
                action={{ label: 'Add to diary', onPress: () => navigation.navigate('DiaryEntry') }}
              />
            )}
          </Content>
          <Footer>
            <Button
              label="Export letter"
              whyDisabled={
                lacksState(profile)
                  ? 'Choose your state first.'
                  : 'There is nothing to write about yet.'
              }
              onPress={readAgain}
            />
          </Footer>
        </>
      )}
    </StackPage>
  );
}
