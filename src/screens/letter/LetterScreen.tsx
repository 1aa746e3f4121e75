import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { Button, Card, Progress } from '../../components/ui';
import { draftLetter, type LetterText } from '../../documents';
import { letterChoiceOf } from '../../domain/profile/countries';
import { letterProfileSchema } from '../../domain/profile/formRules';
import { useJobProgress, useProfile, useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { useSaveProfile } from '../forms/useSave';
import { StackPage } from '../pages/StackPage';
import { useMakeAndShare } from '../reports/useMakeAndShare';
import type { ScreenProps } from '../routes';
import { LetterEditor } from './LetterEditor';
import { TemplateChoice } from './TemplateChoice';

export function LetterScreen({ route: { params }, navigation }: ScreenProps<'Letter'>) {
  const runtime = useRuntime();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  const makeAndShare = useMakeAndShare();
  const progress = useJobProgress('letter');
  const [ask, dialog] = useConfirm();
  const [edited, setEdited] = useState<LetterText | null>(null);
  const [exported, setExported] = useState<LetterText | null>(null);
  // Read once, so that a running session cannot make the table disagree with an edited text.
  const [gathered] = useState(() => runtime.evidence.gather(params.selection));

  const { evidence, choice, draft } = useMemo(() => {
    const current = { evidence: { ...gathered, profile }, choice: letterChoiceOf(profile) };
    const lacksState = profile.country === 'US' && !profile.usState;
    return { ...current, draft: lacksState ? null : draftLetter(current.evidence, current.choice) };
  }, [gathered, profile]);
  const text = edited ?? draft?.text;

  function dropEdits(then?: () => void) {
    const onConfirm = () => {
      setEdited(null);
      then?.();
    };
    if (edited) {
      ask({
        title: 'Discard your edits?',
        body: 'The changes that you made to this letter’s text will be lost.',
        confirmLabel: 'Discard',
        onConfirm,
      });
    } else {
      onConfirm();
    }
  }

  usePreventRemove(edited !== null && edited !== exported, ({ data }) =>
    dropEdits(() => navigation.dispatch(data.action)),
  );

  function exportLetter() {
    if (!letterProfileSchema.safeParse(profile).success) {
      dropEdits(() => navigation.navigate('Profile', { thenLetter: params.selection }));
    } else if (text) {
      makeAndShare(async () => {
        const made = await runtime.exporting.makeLetter(evidence, choice, text);
        setExported(made && text);
        return made;
      });
    }
  }

  return (
    <StackPage title="Complaint letter">
      <Content>
        <Card
          title="Who is it for?"
          action={{
            label: 'Edit profile',
            onPress: () => dropEdits(() => navigation.navigate('Profile')),
          }}
        >
          <TemplateChoice
            profile={profile}
            legalBasis={draft?.legalBasis}
            onChange={changes => dropEdits(() => saveProfile(changes))}
          />
        </Card>
        {draft && text && (
          <Card
            title="Letter"
            summary={edited ? undefined : 'Tap the text to edit'}
            action={edited ? { label: 'Reset text', onPress: dropEdits } : undefined}
          >
            <LetterEditor
              evidence={evidence}
              text={text}
              reference={draft.reference}
              onChange={setEdited}
            />
          </Card>
        )}
      </Content>
      <Footer>
        {progress !== null && <Progress label="Making the letter" fraction={progress} />}
        <Button
          label="Export letter"
          icon="file-pdf"
          disabled={!text?.opening.trim()}
          busy={progress !== null}
          onPress={exportLetter}
        />
      </Footer>
      {dialog}
    </StackPage>
  );
}
